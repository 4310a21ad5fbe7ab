import { add, lerp, ORIGIN, type Point, polar, sample } from "./maths";

/** The one point of view: a circle on the table is half as tall as it is wide. */
export const TILT = 0.5;

/** What is left of a height when a thing is truly turned, as `project` does not. */
export const UPRIGHT = Math.sqrt(1 - TILT ** 2);

/** From the table (y towards the viewer) and a height above it, to the picture. */
export function project([x, y]: Point, height = 0): Point {
  return [x, y * TILT - height];
}

export function projectAll(outline: readonly Point[], height = 0): Point[] {
  return outline.map((point) => project(point, height));
}

/** On a level circle: 0° is right, 90° nearest the viewer, 180° left, 270° farthest. */
export function onEllipse(radius: number, degrees: number, centre: Point = ORIGIN): Point {
  return add(centre, project(polar(radius, degrees)));
}

const ARC_STEP = 15;

/** Points along part of a level circle, for `curve`, `taper` or `Arrow`. */
export function arc(radius: number, from: number, to: number, centre: Point = ORIGIN): Point[] {
  const count = Math.max(3, Math.round(Math.abs(to - from) / ARC_STEP) + 1);
  return sample(count, (share) => onEllipse(radius, lerp(from, to, share), centre));
}
