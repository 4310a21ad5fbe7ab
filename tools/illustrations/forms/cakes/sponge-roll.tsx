import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { darken, LIGHT } from "../../kit/colour";
import { CastShadow } from "../../kit/light";
import { lerp, type Point, polar, sample } from "../../kit/maths";
import { clip } from "../../kit/paint";
import { curve, polygon, taper, wobble } from "../../kit/paths";
import { pathOf, rectangular } from "../../kit/surface";
import { Texture } from "../../kit/texture";
import { CrumbHoles, crumbOf } from "./baked";
import { type CakeLie, Flank, OnEnd } from "./lengthwise";

export const ROLL_RADIUS = 125;
/** A roll settles under its own weight. */
const SQUASH = 0.9;
const TURNS = 2.4;

type Colours = { sponge: string; filling: string };

/** A point of the cross-section of a roll that lies on the origin. */
export function onRoll(radius: number, degrees: number): Point {
  const [x, y] = polar(radius, degrees);
  return [x, (y - ROLL_RADIUS) * SQUASH];
}

const SECTION = sample(49, (share) => onRoll(ROLL_RADIUS, 120 + share * 360));

/** The cut end, upright on the origin. */
export const RollFace = stamp(({ sponge, filling, coat }: Colours & { coat?: string }) => {
  const crumb = crumbOf(sponge);
  const spiral = wobble(
    sample(44, (share) =>
      onRoll(lerp(8, ROLL_RADIUS - 16, share ** 0.9), 100 - (1 - share) * TURNS * 360),
    ),
    1.1,
  );
  return (
    <g>
      <path d={polygon(SECTION)} fill={crumb} />
      <g clip-path={clip(polygon(SECTION))}>
        <CrumbHoles
          at={[-ROLL_RADIUS, 0]}
          scale={0.7}
          width={ROLL_RADIUS * 3}
          height={ROLL_RADIUS * 3}
          colour={crumb}
        />
      </g>
      <path d={taper(spiral, 25, 16)} fill={filling} fill-opacity={0.28} />
      <path d={taper(spiral, 16, 9)} fill={filling} />
      <path
        d={curve(spiral)}
        fill="none"
        stroke={darken(filling, 0.3)}
        stroke-width={6}
        stroke-dasharray="26 17 8 21"
      />
      <path
        d={curve(spiral)}
        fill="none"
        stroke={LIGHT}
        stroke-opacity={0.6}
        stroke-width={2}
        stroke-dasharray="11 58 3 37"
      />
      <path
        d={polygon(SECTION)}
        fill="none"
        stroke={coat ?? darken(sponge, 0.08)}
        stroke-width={coat ? 14 : 4}
      />
    </g>
  );
});

/** A rolled sponge on the origin, with its shadow. */
export function SpongeRoll({ lie, ...colours }: Colours & { lie: CakeLie; coat?: string }): VNode {
  const { sponge, coat } = colours;
  return (
    <g>
      <CastShadow
        d={pathOf(
          rectangular(lie.halfLength, ROLL_RADIUS * 0.75, { turn: lie.turn, at: [-8, -16] }),
        )}
        height={14}
        opacity={0.5}
      />
      <Texture of={coat ? "dough" : "crust"}>
        <Flank
          lie={lie}
          sectionAt={() => SECTION.slice(6, 44)}
          colourAt={() => coat ?? darken(sponge, 0.05)}
        />
      </Texture>
      <OnEnd lie={lie}>
        <RollFace {...colours} />
      </OnEnd>
    </g>
  );
}
