import {
  add,
  cos,
  lerp,
  ORIGIN,
  type Point,
  pointAt,
  polar,
  rotated,
  sample,
  scaled,
  times,
  towards,
} from "./maths";

// Flat shapes seen from above, clockwise around the origin. `Prism` or `projectAll` draws them.

const CURVE_STEP = 5;

export function circle(radius: number, count = 360 / CURVE_STEP): Point[] {
  return times(count, (index) => polar(radius, (index * 360) / count));
}

export function ellipse(rx: number, ry: number, count: number): Point[] {
  return circle(1, count).map(([u, v]) => [u * rx, v * ry]);
}

export function rectangle(halfWidth: number, halfDepth: number, corner = 0): Point[] {
  const [x, y] = [halfWidth - corner, halfDepth - corner];
  const centres: Point[] = [
    [x, y],
    [-x, y],
    [-x, -y],
    [x, -y],
  ];
  if (corner === 0) return centres;
  return centres.flatMap((centre, quarter) =>
    sample(7, (share) => add(centre, polar(corner, (quarter + share) * 90))),
  );
}

/** A slice, or the cake that it leaves: `sector(300, 115, 420)` lacks a wedge at the front. */
export function sector(radius: number, from: number, to: number): Point[] {
  const count = Math.ceil((to - from) / CURVE_STEP) + 1;
  return [ORIGIN, ...sample(count, (share) => polar(radius, lerp(from, to, share)))];
}

export function fluted(radius: number, flutes: number, depth: number): Point[] {
  const count = flutes * 8;
  return times(count, (index) => {
    const angle = (index * 360) / count;
    return polar(radius - (depth * (1 - cos(angle * flutes))) / 2, angle);
  });
}

export function turned(outline: readonly Point[], degrees: number): Point[] {
  return outline.map((point) => rotated(point, degrees));
}

export function shifted(outline: readonly Point[], by: Point): Point[] {
  return outline.map((point) => add(point, by));
}

export function resized(outline: readonly Point[], factor: number): Point[] {
  return outline.map((point) => scaled(point, factor));
}

export function blended(from: readonly Point[], to: readonly Point[], share: number): Point[] {
  return from.map((point, index) => towards(point, pointAt(to, index), share));
}

/** The point at a share of the curve that these control points pull on. */
export function bezier(controls: readonly Point[], share: number): Point {
  if (controls.length === 1) return pointAt(controls, 0);
  return bezier(blended(controls.slice(0, -1), controls.slice(1), share), share);
}

export function sidesOf(outline: readonly Point[]): [from: Point, to: Point][] {
  return outline.map((from, index) => [from, pointAt(outline, (index + 1) % outline.length)]);
}

/** The other half of a symmetrical outline, running on from where this one ends. */
export function mirrored(half: readonly Point[]): Point[] {
  return half.map(([x, y]): Point => [-x, y]).toReversed();
}
