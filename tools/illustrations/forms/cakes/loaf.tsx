import type { VNode } from "preact";
import { darken, mix } from "../../kit/colour";
import { clamp, cos, lerp, type Point, sample, sin, times } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { linear, lit } from "../../kit/paint";
import { polygon, taper } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { crumbOf, OvenPatches } from "./baked";
import { alongCake, type CakeLie, Flank, OnEnd } from "./lengthwise";

export const LOAF = { footHalfWidth: 116, halfWidth: 136, height: 140, hump: 74 };

/** How much of the hump is there even at the ends. */
const SWELL = 26;
const WALL_POINTS = 8;
const HUMP_POINTS = 24;

/** The cross-section of a loaf whose hump has risen by a share of its full height. */
export function loafSection(rise: number): Point[] {
  const { footHalfWidth, halfWidth, height, hump } = LOAF;
  const wall = times(
    WALL_POINTS,
    (index): Point => [
      lerp(footHalfWidth, halfWidth, index / WALL_POINTS),
      (-height * index) / WALL_POINTS,
    ],
  );
  const top = sample(
    HUMP_POINTS,
    (share): Point => [
      -halfWidth * cos(share * 180) * (1 + 0.16 * sin(share * 180)),
      -height -
        SWELL * sin(share * 180) -
        (hump - SWELL) * rise * Math.abs(sin(share * 180)) ** 1.7,
    ],
  );
  return [...wall.map(([x, y]): Point => [-x, y]), ...top, ...wall.toReversed()];
}

type LoafProps = {
  lie: CakeLie;
  colour: string;
  /** A cut end keeps the full height of the hump. */
  isCut?: boolean;
};

export function riseAt(station: number, isCut: boolean): number {
  return isCut && station < 0 ? 1 : 1 - Math.abs(station) ** 4 * 0.85;
}

function Split({ lie, colour, isCut = false }: LoafProps): VNode {
  const random = seeded("split");
  const lip = (reach: number): Point[] =>
    sample(22, (share) => {
      const station = lerp(isCut ? -1 : -0.88, 0.86, share);
      const opening = Math.sqrt(Math.abs(sin(lerp(isCut ? 50 : 0, 180, share))));
      const height = LOAF.height + SWELL - 5 + (LOAF.hump - SWELL) * riseAt(station, isCut);
      return alongCake(lie, station, [(reach + random.around(8)) * opening + 16, -height]);
    });
  const [far, floor, near] = [lip(-42), lip(4), lip(54)];
  const crumb = crumbOf(colour);
  return (
    <g>
      <path
        d={polygon([...far, ...near.toReversed()])}
        fill={crumb}
        stroke={mix(colour, crumb, 0.45)}
        stroke-width={7}
      />
      <path d={polygon([...far, ...floor.toReversed()])} fill={mix(crumb, colour, 0.3)} />
      <path d={taper(shifted(near, [3, 5]), 6)} fill={darken(colour, 0.35)} fill-opacity={0.7} />
    </g>
  );
}

/** A baked loaf on the origin, split along its hump, without its shadow. */
export function Loaf({ lie, colour, isCut = false }: LoafProps): VNode {
  const side = mix(colour, crumbOf(colour), 0.4);
  const colourAt = (share: number): string => {
    if (share < 0.78)
      return mix(darken(colour, 0.2), lit(colour, 0.1), clamp((share - 0.55) * 4, 0, 1));
    return mix(lit(side, 0.15), colour, (share - 0.78) * 4.5);
  };
  return (
    <Texture of="crust">
      <Flank
        lie={lie}
        sectionAt={(station) => loafSection(riseAt(station, isCut))}
        colourAt={colourAt}
      />
      <OvenPatches
        surface={rectangular(lie.halfLength * 0.9, 110, {
          turn: lie.turn,
          at: alongCake(lie, 0, [70, -LOAF.height]),
        })}
        colour={colour}
        opacity={0.45}
      />
      <Split lie={lie} colour={colour} isCut={isCut} />
      <OnEnd lie={lie}>
        <path
          d={polygon(loafSection(riseAt(-1, isCut)))}
          fill={linear(
            [
              [0, colour],
              [0.2, lit(side, 0.2)],
              [1, colour],
            ],
            90,
          )}
        />
      </OnEnd>
    </Texture>
  );
}
