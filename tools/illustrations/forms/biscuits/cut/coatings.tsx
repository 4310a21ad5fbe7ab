import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { darken, mix } from "../../../kit/colour";
import { Gloss, Glow, Soft, Volume } from "../../../kit/light";
import { add, lerp, type Point, polar, sample, scaled, times } from "../../../kit/maths";
import { clip, lit } from "../../../kit/paint";
import { dot, taper } from "../../../kit/paths";
import { type Seed, seeded } from "../../../kit/random";
import { Threads } from "../../../toppings/finishes/lines";
import { COLOURS } from "../../../vocabulary/colours";
import { Carving, type Motif } from "./carvings";
import { faceOf, type Lie, OnFace, onFace } from "./cutout";
import type { Contours } from "./cutter-shapes";

// A topping covers a circle or a rectangle. These follow a biscuit's own edge, into every point.

type CoatProps = { contours: Contours; lie: Lie; colour: string };

export const SNOW = "#fffefb";

/** Grains strewn over any one biscuit, as path data to clip. */
export function grains(count: number, size: number, seed: Seed): string {
  const random = seeded(seed);
  return times(count, () =>
    dot([random.around(120), random.around(110)], size * random.between(0.5, 1.2)),
  ).join("");
}

function shrunk(contours: Contours, factor: number): Point[][] {
  return [contours[0].map((point) => scaled(point, factor))];
}

function Sheen({ lie, opacity }: { lie: Lie; opacity: number }): VNode {
  const centre = onFace(lie, [0, 0]);
  const streak = (radius: number, from: number, to: number): Point[] =>
    sample(5, (share) => onFace({ ...lie, facing: 0 }, polar(radius, lerp(from, to, share))));
  return (
    <g>
      <Glow at={add(centre, [-24, -12])} rx={58} ry={22} turn={-22} opacity={opacity * 0.55} />
      <Gloss along={streak(46, 192, 250)} width={2.6} opacity={opacity} />
    </g>
  );
}

export function Icing({ contours, lie, colour }: CoatProps): VNode {
  const pool = faceOf(lie, shrunk(contours, 0.92));
  return (
    <g>
      <path d={pool} stroke={darken(colour, 0.16)} stroke-width={6} />
      <At at={[0, -3]}>
        <Volume depth={4} shade={darken(colour, 0.2)} shadeOpacity={0.6} lightOpacity={0.3}>
          <path d={pool} fill={colour} stroke={colour} stroke-width={6} />
        </Volume>
        <Sheen lie={lie} opacity={0.6} />
      </At>
    </g>
  );
}

export function Embossing({
  lie,
  colour,
  motif,
}: Omit<CoatProps, "contours"> & { motif: Motif }): VNode {
  const passes: [Point, string][] = [
    [[2.6, 2.6], darken(colour, 0.1)],
    [[1.3, 1.2], darken(colour, 0.26)],
    [[-1.2, -2], lit(colour, 0.85)],
    [[0, -0.9], lit(colour, 0.3)],
  ];
  return (
    <Soft blur={0.5} margin={0.05}>
      {passes.map(([at, tone]) => (
        <At at={at}>
          <OnFace lie={lie}>
            <Carving motif={motif} colour={tone} />
          </OnFace>
        </At>
      ))}
    </Soft>
  );
}

function EggWash({ contours, lie, colour }: CoatProps): VNode {
  return (
    <g>
      <Soft blur={3}>
        <path
          d={faceOf(lie, shrunk(contours, 0.88))}
          fill={darken(mix(colour, COLOURS["jaune d'œuf"], 0.6), 0.07)}
          fill-opacity={0.72}
        />
      </Soft>
      <Glow
        at={onFace(lie, [14, 14])}
        rx={70}
        ry={70 * lie.tilt}
        colour={darken(colour, 0.36)}
        opacity={0.45}
      />
      <Sheen lie={lie} opacity={0.8} />
    </g>
  );
}

function IcingSugar({ contours, lie }: CoatProps): VNode {
  return (
    <g fill={SNOW}>
      <Soft blur={4}>
        <path d={faceOf(lie, shrunk(contours, 0.94))} fill-opacity={0.84} />
      </Soft>
      <path d={grains(900, 0.9, "snow")} />
      <path d={grains(400, 0.7, "gaps")} fill={COLOURS.blond} fill-opacity={0.4} />
    </g>
  );
}

function Crystals({ lie }: CoatProps): VNode {
  return (
    <g fill={SNOW}>
      <Glow at={onFace(lie, [-15, -15])} rx={110} ry={100 * lie.tilt} opacity={0.13} />
      <path d={grains(900, 0.9, "fine")} fill-opacity={0.5} />
      <path d={grains(320, 1.3, "coarse")} fill-opacity={0.88} />
    </g>
  );
}

/** Thin icing brushed on hot, which dries in white streaks. */
function Frost({ contours, lie }: CoatProps): VNode {
  const random = seeded(lie.facing);
  const streak = (width: number): string => {
    const [x, y, length] = [random.around(120), random.around(62), random.between(30, 100)];
    return taper(
      sample(5, (share): Point => [x + lerp(-length, length, share), y + random.around(1.5)]),
      width,
    );
  };
  return (
    <g fill={SNOW}>
      <Soft blur={2.5}>
        <path d={faceOf(lie, shrunk(contours, 0.95))} fill-opacity={0.26} />
        <OnFace lie={lie}>
          {times(10, () => (
            <path d={streak(20)} fill-opacity={0.26} />
          ))}
        </OnFace>
      </Soft>
      <OnFace lie={lie}>
        <path d={times(34, () => streak(1.8)).join("")} fill-opacity={0.36} />
      </OnFace>
      <path d={grains(200, 0.8, "frost")} fill-opacity={0.5} />
    </g>
  );
}

function Piping({ contours, lie }: CoatProps): VNode {
  const border = shrunk(contours, 0.78).map((edge) => [...edge, ...edge.slice(0, 1)]);
  const pearls = times(5, (index) => [polar(24, index * 72 - 90), polar(34, index * 72 - 90)]);
  const lines = [...border, ...pearls].map((thread) => thread.map((point) => onFace(lie, point)));
  return <Threads lines={lines} colour={COLOURS.blanc} width={6} />;
}

function Polish({ lie }: CoatProps): VNode {
  return <Sheen lie={lie} opacity={0.45} />;
}

const FINISHES = {
  eggWash: EggWash,
  icingSugar: IcingSugar,
  crystals: Crystals,
  frost: Frost,
  piping: Piping,
  polish: Polish,
};

export type FinishName = keyof typeof FINISHES;

export function Finish({ name, ...coat }: CoatProps & { name: FinishName }): VNode {
  const Coat = FINISHES[name];
  return (
    <g clip-path={clip(faceOf(coat.lie, coat.contours))}>
      <Coat {...coat} />
    </g>
  );
}
