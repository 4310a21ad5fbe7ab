import type { VNode } from "preact";
import { SHADOW } from "../../kit/colour";
import { Gloss, Glow } from "../../kit/light";
import { add, lerp, type Point, pointAt, sample, times, towards } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { blob, curve, dot, patch, taper, wobble } from "../../kit/paths";
import { seeded } from "../../kit/random";
import { FLOUR } from "../shared/colours";
import { phase, steady } from "../shared/motion/timing";
import { inTin, type Tilt } from "./cake-tin";

const SPIRAL_TURNS = 2;
const FIRST_STROKE = 200;
const STROKE_ANGLE = 40;
const ALL_STROKES = 360 / STROKE_ANGLE;
const FILM = "#ffe391";
const DRIFTS = 240;
const GOLDEN_ANGLE = 137.5;

/** The brush on the floor, from the middle at 0 to the foot of the first stroke at 1. */
export function onSpiral(tilt: Tilt, share: number, aside = 0): Point {
  return inTin(tilt, share * 0.9 + aside, FIRST_STROKE - SPIRAL_TURNS * 360 * (1 - share));
}

/** The brush on the wall, from its foot at 0 to its top at 1. */
export function onStroke(tilt: Tilt, stroke: number, share: number): Point {
  return inTin(tilt, lerp(0.9, 2, share), FIRST_STROKE + stroke * STROKE_ANGLE);
}

type ButterProps = { tilt: Tilt; spiral?: number; strokes?: number };

export function ButterCoat({ tilt, spiral = 1, strokes = ALL_STROKES }: ButterProps): VNode {
  const coil = (aside: number): string =>
    curve(sample(50, (share) => onSpiral(tilt, share * spiral, aside)));
  const upstrokes = times(Math.ceil(strokes), (stroke) => {
    const across = (height: number): Point[] =>
      sample(9, (share) => onStroke(tilt, stroke + lerp(-0.52, 0.52, share), height));
    return { foot: across(0), head: across(Math.min(1, strokes - stroke)) };
  });
  const bristles = upstrokes.flatMap(({ foot, head }) =>
    foot.map((from, index) =>
      taper(
        wobble([from, towards(from, pointAt(head, index), 0.5), pointAt(head, index)], 5, index),
        6,
      ),
    ),
  );
  return (
    <g>
      <g opacity={0.72} fill={FILM}>
        <path d={coil(0)} fill="none" stroke={FILM} stroke-width={96} />
        <path d={blob(ring(tilt, 1))} fill-opacity={phase(spiral, 0.7, 1)} />
        {upstrokes.map(({ foot, head }) => (
          <path d={patch(foot, head.toReversed())} />
        ))}
      </g>
      <path
        d={[-0.2, -0.13, -0.04, 0.03, 0.09].map(coil).join("")}
        fill="none"
        stroke={FILM}
        stroke-width={4}
        stroke-opacity={0.55}
        stroke-dasharray="150 26 70 40"
      />
      <path d={bristles.join("")} fill={FILM} fill-opacity={0.55} />
      <Gloss along={ring(tilt, 0.7).slice(13, 18)} opacity={0.8 * phase(spiral, 0.6, 1)} />
    </g>
  );
}

function ring(tilt: Tilt, reach: number): Point[] {
  return times(24, (step) => inTin(tilt, reach, step * 15));
}

/** The veil left by flour that has run this many degrees around the tin, from its near side. */
export function FlourCoat({ tilt, travelled }: { tilt: Tilt; travelled: number }): VNode {
  const random = seeded("veil");
  const drifts = times(DRIFTS, (index) => {
    const [reach, angle] = [2 * (index / DRIFTS) ** 0.7, (index * GOLDEN_ANGLE) % 360];
    const at = inTin(tilt, reach, 90 + angle);
    const reached = angle * Math.min(1, 0.3 + reach) + random.between(0, 24);
    const grains = times(7, () =>
      dot(add(at, [random.around(46), random.around(40)]), random.between(0.8, 2.2)),
    );
    return { at, grains, amount: phase(travelled, reached, reached + 24) };
  }).filter(({ amount }) => amount > 0);
  const wall = blob(ring(tilt, 2.2)) + blob(ring(tilt, 1));
  return (
    <g>
      {drifts.map(({ at, amount }) => (
        <Glow at={at} rx={62} ry={54} colour={FLOUR} opacity={0.85 * amount} />
      ))}
      <path
        d={wall}
        fill-rule="evenodd"
        fill={linear(
          [
            [0, SHADOW, 0.22],
            [1, SHADOW, 0.05],
          ],
          20,
        )}
      />
      <path d={drifts.flatMap(({ grains }) => grains).join("")} fill="#ffffff" fill-opacity={0.8} />
    </g>
  );
}

type FallProps = { from: Point; spread: number; drop: number; time: number };

export function FallingFlour({ from, spread, drop, time }: FallProps): VNode {
  const random = seeded("flour");
  const grains = sample(700, (share) => {
    const fall = steady(time, share / 2, share / 2 + 0.5);
    const across = (random.around(spread) + random.around(spread)) * lerp(0.5, 0.8, fall);
    const grain = dot(add(from, [across, fall * drop]), random.between(1, 3.4));
    return fall > 0 && fall < 1 ? grain : "";
  });
  return <path d={grains.join("")} fill={FLOUR} />;
}
