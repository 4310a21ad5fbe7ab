import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { brightness, darken, mix } from "../../../kit/colour";
import { filter, Gloss, Glow, Soft, Volume } from "../../../kit/light";
import { lerp, type Point, polar, sample, times } from "../../../kit/maths";
import { resized } from "../../../kit/outlines";
import { clip } from "../../../kit/paint";
import { dot } from "../../../kit/paths";
import { type Seed, seeded } from "../../../kit/random";
import { Threads } from "../../../toppings/finishes/lines";
import { COLOURS } from "../../../vocabulary/colours";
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

/** A value for `filter` that leaves a coat in cloudy patches, different on each biscuit. */
function mottling(frequency: number, { facing }: Lie): string {
  return filter(
    0.05,
    <>
      <feTurbulence
        type="fractalNoise"
        baseFrequency={`${frequency} ${frequency * 2}`}
        numOctaves={4}
        seed={Math.abs(facing)}
      />
      <feColorMatrix values="0 0 0 0 1 0 0 0 0 1 0 0 0 0 1 0 0 0 2.2 -0.6" />
      <feComposite in="SourceGraphic" operator="in" />
      <feGaussianBlur stdDeviation={0.5} />
    </>,
  );
}

function shrunk(contours: Contours, factor: number): Point[][] {
  return [resized(contours[0], factor)];
}

/** Light on a level, wet top. */
function Sheen({ lie, opacity }: { lie: Lie; opacity: number }): VNode {
  return (
    <OnFace lie={{ ...lie, facing: -38 }}>
      <Glow at={[0, -24]} rx={84} ry={26} opacity={opacity * 0.42} />
      <Gloss
        along={sample(3, (share) => [lerp(-36, 26, share), -32])}
        width={2.6}
        opacity={opacity * 0.8}
      />
      <Gloss
        along={sample(3, (share) => [lerp(-6, 34, share), -20])}
        width={1.8}
        opacity={opacity * 0.5}
      />
    </OnFace>
  );
}

export function Icing({ contours, lie, colour }: CoatProps): VNode {
  const pool = faceOf(lie, shrunk(contours, 0.87));
  return (
    <g>
      <path d={pool} transform="translate(0.5 2.5)" fill={darken(colour, 0.16)} />
      <At at={[0, -1]}>
        <Volume depth={4} shade={darken(colour, 0.2)} shadeOpacity={0.6} lightOpacity={0.3}>
          <path d={pool} fill={colour} stroke={colour} stroke-width={2} />
          <path
            d={pool}
            filter={mottling(0.02, lie)}
            fill={darken(colour, 0.07)}
            fill-opacity={0.5}
          />
        </Volume>
        <Sheen lie={lie} opacity={0.6} />
      </At>
    </g>
  );
}

function WetEgg({ contours, lie }: CoatProps): VNode {
  return (
    <g>
      <path
        d={faceOf(lie, shrunk(contours, 0.92))}
        fill={COLOURS["œuf battu"]}
        fill-opacity={0.6}
      />
      <Sheen lie={lie} opacity={1} />
    </g>
  );
}

function EggWash({ contours, lie, colour }: CoatProps): VNode {
  const washed = faceOf(lie, shrunk(contours, 0.9));
  const gold = darken(mix(colour, COLOURS.abricot, brightness(colour) ** 1.5), 0.03);
  return (
    <g>
      <Soft blur={2}>
        <path d={washed} fill={gold} fill-opacity={0.7} />
      </Soft>
      <path d={washed} filter={mottling(0.016, lie)} fill={darken(gold, 0.26)} fill-opacity={0.5} />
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
      <Glow at={onFace(lie, [-15, -15])} rx={110} ry={100 * lie.tilt} opacity={0.2} />
      <path d={grains(1700, 0.8, "fine")} fill-opacity={0.55} />
      <path d={grains(320, 1.3, "coarse")} fill-opacity={0.88} />
    </g>
  );
}

/** Thin icing brushed on hot, which dries in white marbling. */
function Frost({ contours, lie }: CoatProps): VNode {
  const iced = faceOf(lie, contours);
  return (
    <g fill={COLOURS.lait}>
      <path d={iced} fill={COLOURS.beurre} fill-opacity={0.22} />
      <path d={iced} filter={mottling(0.024, lie)} fill-opacity={0.7} />
      <path d={grains(400, 0.7, "frost")} fill-opacity={0.5} />
      <Sheen lie={lie} opacity={0.6} />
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
  wetEgg: WetEgg,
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
