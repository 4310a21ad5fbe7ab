/** In pixels: x to the right, y down. Angles are in degrees, clockwise from the right. */
export type Point = readonly [x: number, y: number];

export const ORIGIN: Point = [0, 0];

export function times<T>(count: number, make: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Like `times`, with a share that runs from 0 to 1, both included. */
export function sample<T>(count: number, make: (share: number) => T): T[] {
  return times(count, (index) => make(count === 1 ? 0.5 : index / (count - 1)));
}

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

export function sin(degrees: number): number {
  return Math.sin((degrees * Math.PI) / 180);
}

export function cos(degrees: number): number {
  return Math.cos((degrees * Math.PI) / 180);
}

export function add(a: Point, b: Point): Point {
  return [a[0] + b[0], a[1] + b[1]];
}

export function scaled([x, y]: Point, factor: number): Point {
  return [x * factor, y * factor];
}

export function rotated([x, y]: Point, degrees: number): Point {
  return [x * cos(degrees) - y * sin(degrees), x * sin(degrees) + y * cos(degrees)];
}

export function polar(radius: number, degrees: number): Point {
  return [radius * cos(degrees), radius * sin(degrees)];
}

export function towards(from: Point, to: Point, share: number): Point {
  return [lerp(from[0], to[0], share), lerp(from[1], to[1], share)];
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);
}

export function heading(from: Point, to: Point): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** The point at an index, or the nearest end of the list. */
export function pointAt(points: readonly Point[], index: number): Point {
  return points[clamp(index, 0, points.length - 1)] ?? ORIGIN;
}

export function lastPoint(points: readonly Point[]): Point {
  return points.at(-1) ?? ORIGIN;
}

/** The point at a share of a line through evenly spaced points. */
export function along(points: readonly Point[], share: number): Point {
  const position = clamp(share, 0, 1) * (points.length - 1);
  const index = Math.floor(position);
  return towards(pointAt(points, index), pointAt(points, index + 1), position - index);
}

/** Painting order. Whole pixels are compared, so that twins keep their order on every machine. */
export function backToFront<T extends { at: Point }>(things: readonly T[]): T[] {
  return things.toSorted((a, b) => Math.round(a.at[1] - b.at[1]));
}

/** The value at a share of a smooth curve through evenly spaced ones. */
export function through(values: readonly number[], share: number): number {
  const position = share * (values.length - 1);
  const value = (offset: number): number =>
    values[clamp(Math.floor(position) + offset, 0, values.length - 1)] ?? 0;
  const [a, b, c, d, t] = [value(-1), value(0), value(1), value(2), position % 1];
  return b + (t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)))) / 2;
}
