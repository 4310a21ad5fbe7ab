import type { VNode } from "preact";
import { brightness, darken, dim, lighten, mix, SHADOW } from "./colour";
import { cos, lerp, type Point, sin } from "./maths";
import { define } from "./svg";

// Each function returns a value for `fill`, `stroke` or `clip-path`. Gradients span the shape's own
// box, so they draw nothing on a perfectly level or upright line.

export type Stop = readonly [offset: number, colour: string, opacity?: number];

export function url(definition: VNode): string {
  return `url(${define(definition)})`;
}

const gradients = new Map<string, string>();

/** Remembered, since the same few gradients paint most shapes of most pictures. */
function gradient(
  Tag: "linearGradient" | "radialGradient",
  geometry: Record<string, number>,
  stops: readonly Stop[],
): string {
  const key = `${Tag} ${Object.values(geometry)} ${stops.join(" ")}`;
  const paint =
    gradients.get(key) ??
    url(
      <Tag {...geometry}>
        {stops.map(([offset, colour, opacity]) => (
          <stop offset={offset} stop-color={colour} stop-opacity={opacity} />
        ))}
      </Tag>,
    );
  gradients.set(key, paint);
  return paint;
}

/** Runs left to right at 0°, top to bottom at 90°. */
export function linear(stops: readonly Stop[], angle = 0): string {
  const [x, y] = [cos(angle) / 2, sin(angle) / 2];
  return gradient("linearGradient", { x1: 0.5 - x, y1: 0.5 - y, x2: 0.5 + x, y2: 0.5 + y }, stops);
}

export function radial(stops: readonly Stop[], [cx, cy]: Point = [0.5, 0.5], radius = 0.5): string {
  return gradient("radialGradient", { cx, cy, r: radius }, stops);
}

export function clip(path: string): string {
  return url(
    <clipPath>
      <path d={path} />
    </clipPath>,
  );
}

/** A colour where the light falls. Dark colours take less, or chocolate would look dusty. */
export function lit(colour: string, amount: number): string {
  return lighten(colour, amount * lerp(0.25, 1.1, brightness(colour)));
}

/** For anything plump: a bun, a berry, a dome. */
export function ballFill(colour: string): string {
  return radial(
    [
      [0, lit(colour, 0.42)],
      [0.45, colour],
      [0.85, darken(colour, 0.22)],
      [1, darken(colour, 0.26)],
    ],
    [0.36, 0.3],
    0.76,
  );
}

/** For the outside of a round wall. The inside of one is lit from the other end: pass 180. */
export function wallFill(colour: string, angle = 0): string {
  return linear(
    [
      [0, darken(colour, 0.07)],
      [0.2, lit(colour, 0.22)],
      [0.5, colour],
      [0.88, darken(colour, 0.26)],
      [1, darken(colour, 0.2)],
    ],
    angle,
  );
}

/** Across a glazed, painted or paper wall. White keeps a paler shade than `wallFill` gives it. */
export function glazeFill(colour: string, angle = 0): string {
  const shaded = (amount: number): string => mix(colour, SHADOW, amount);
  return linear(
    [
      [0, shaded(0.06)],
      [0.22, lit(colour, 0.36)],
      [0.52, colour],
      [0.88, shaded(0.27)],
      [1, shaded(0.19)],
    ],
    angle,
  );
}

/** For a level top. */
export function topFill(colour: string): string {
  return linear(
    [
      [0, lit(colour, 0.3)],
      [0.55, colour],
      [1, darken(colour, 0.08)],
    ],
    40,
  );
}

export const STEEL = "#b4bcc4";

/** The hard reflections of polished steel or copper, across a round wall or a blade. */
export function metalFill(colour: string = STEEL, angle = 0): string {
  return linear(
    [
      [0, dim(colour, 0.22)],
      [0.13, lighten(colour, 0.35)],
      [0.23, lighten(colour, 0.88)],
      [0.36, lighten(colour, 0.2)],
      [0.62, dim(colour, 0.1)],
      [0.82, dim(colour, 0.42)],
      [0.94, dim(colour, 0.05)],
      [1, dim(colour, 0.28)],
    ],
    angle,
  );
}

const WARM_LIGHT = "#e39a66";

/** Like `lit`, but chocolate and caramel stay rich where the light falls instead of turning grey. */
export function warmed(colour: string, amount: number): string {
  return mix(
    colour,
    mix(WARM_LIGHT, "#ffffff", Math.min(1, brightness(colour) ** 2 * 1.2)),
    amount,
  );
}

/** For a rounded sweet. The table throws a little light back on its lower edge. */
export function coatFill(colour: string): string {
  return radial(
    [
      [0, warmed(colour, 0.34)],
      [0.42, warmed(colour, 0.06)],
      [0.82, darken(colour, lerp(0.42, 0.08, brightness(colour)))],
      [1, darken(colour, 0.1)],
    ],
    [0.36, 0.3],
    0.76,
  );
}
