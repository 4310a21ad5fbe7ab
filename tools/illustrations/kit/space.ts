import type { Point } from "./maths";
import { project } from "./projection";

/** x to the right, y towards the viewer, z up. */
export type Vertex = readonly [x: number, y: number, z: number];

/** Where so many steps lead. A count of -1 subtracts. */
export function stepped(from: Vertex, [x, y, z]: Vertex, count = 1): Vertex {
  return [from[0] + x * count, from[1] + y * count, from[2] + z * count];
}

function unit([x, y, z]: Vertex): Vertex {
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  return [x / length, y / length, z / length];
}

export function dotProduct(a: Vertex, b: Vertex): number {
  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

/** The direction at right angles to two others. */
export function perpendicular(a: Vertex, b: Vertex): Vertex {
  return unit([a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]]);
}

export function inPicture([x, y, z]: Vertex): Point {
  return project([x, y], z);
}
