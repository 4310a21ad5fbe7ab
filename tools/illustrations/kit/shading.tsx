import type { VNode } from "preact";
import { Gloss, Glow } from "./light";
import {
  add,
  cos,
  heading,
  lerp,
  ORIGIN,
  type Point,
  pointAt,
  polar,
  sample,
  sin,
  times,
} from "./maths";
import { radial, type Stop } from "./paint";
import { blob, dot, taper } from "./paths";
import { project } from "./projection";
import { type Seed, seeded } from "./random";

/** From where the light falls to the deepest shade. */
export type Tones = readonly [light: string, body: string, shade: string, edge: string];

/** Like `ballFill`, for what changes hue on its way into the shade, as fruit does. */
export function plump([light, body, shade, edge]: Tones): string {
  return radial(
    [
      [0, light],
      [0.42, body],
      [0.8, shade],
      [1, edge],
    ],
    [0.36, 0.32],
    0.74,
  );
}

/** Evenly spaced colours, for `linear` or `radial`. */
export function evenly(...colours: string[]): Stop[] {
  return colours.map((colour, index) => [index / (colours.length - 1), colour]);
}

type Oval = { at?: Point; rx: number; ry?: number };

export function ovalArc({ at = ORIGIN, rx, ry = rx }: Oval, from: number, to: number): Point[] {
  return sample(7, (share) => {
    const angle = lerp(from, to, share);
    return add(at, [rx * cos(angle), ry * sin(angle)]);
  });
}

/** The window's reflection on a wet oval, and the light that the table throws back under it. */
export function Shine({ at = ORIGIN, rx, ry = rx, bounce }: Oval & { bounce: string }): VNode {
  const size = Math.min(rx, ry);
  const within = (share: number): Oval => ({ at, rx: rx * share, ry: ry * share });
  return (
    <g>
      <path
        d={taper(ovalArc(within(0.86), 0, 105), size * 0.14)}
        fill={bounce}
        fill-opacity={0.45}
      />
      <Glow
        at={add(at, [-rx * 0.4, -ry * 0.42])}
        rx={size * 0.5}
        ry={size * 0.3}
        turn={-42}
        opacity={0.5}
      />
      <Gloss along={ovalArc(within(0.66), 198, 250)} width={size * 0.11} opacity={0.92} />
    </g>
  );
}

/** Path data for seeds, pores or crystals strewn over an oval. */
export function specks(
  { at = ORIGIN, rx, ry = rx }: Oval,
  count: number,
  radius: number,
  seed: Seed = 0,
): string {
  const random = seeded(seed);
  return times(count, () => {
    const [u, v] = polar(Math.sqrt(random.between(0, 1)), random.between(0, 360));
    return dot(add(at, [u * rx, v * ry]), radius * random.between(0.6, 1.3));
  }).join("");
}

/** The silhouette of something rounded that lies on a clockwise outline: its far side rises. */
export function humped(outline: readonly Point[], riseAt: (index: number) => number): string {
  const count = outline.length;
  return blob(
    outline.map((point, index) => {
      const direction = heading(
        pointAt(outline, (index + count - 1) % count),
        pointAt(outline, (index + 1) % count),
      );
      return project(point, riseAt(index) * ((1 + cos(direction)) / 2) ** 1.5);
    }),
  );
}
