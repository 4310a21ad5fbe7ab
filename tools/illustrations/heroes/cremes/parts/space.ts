import type { Point } from "../../../kit/maths";
import { project } from "../../../kit/projection";

/** On the table, y towards the viewer, and z above it. */
export type Vector = readonly [x: number, y: number, z: number];

export function moved(from: Vector, [x, y, z]: Vector, length = 1): Vector {
  return [from[0] + x * length, from[1] + y * length, from[2] + z * length];
}

export function unit([x, y, z]: Vector): Vector {
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return [x / length, y / length, z / length];
}

export function dotProduct(a: Vector, b: Vector): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** The direction at right angles to two others. */
export function perpendicular(a: Vector, b: Vector): Vector {
  return unit([a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]]);
}

export function inPicture([x, y, z]: Vector): Point {
  return project([x, y], z);
}
