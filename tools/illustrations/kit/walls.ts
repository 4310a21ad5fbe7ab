import { cos, distance, heading, type Point, pointAt } from "./maths";

/** A stretch of an outline that faces the viewer with no corner in it, from left to right. */
export type Wall = { points: Point[]; length: number; isFlat: boolean };

const SHARPEST_CURVE = 50;

function wallThrough(points: Point[]): Wall {
  const length = points.reduce(
    (sum, point, index) => sum + distance(pointAt(points, index - 1), point),
    0,
  );
  return { points, length, isFlat: points.length === 2 };
}

function nearness({ points }: Wall): number {
  return points.reduce((sum, [, y]) => sum + y, 0) / points.length;
}

/** The walls of a clockwise outline that can be seen, from back to front. */
export function wallsOf(outline: readonly Point[]): Wall[] {
  // No wall runs through the rightmost point, so starting there never splits one.
  const rightmost = Math.max(...outline.map(([x]) => x));
  const start = outline.findIndex(([x]) => x === rightmost);
  const loop = [...outline.slice(start), ...outline.slice(0, start + 1)];

  const runs: Point[][] = [];
  for (let index = 1; index < loop.length; index++) {
    const [from, to] = [pointAt(loop, index - 1), pointAt(loop, index)];
    const facesViewer = from[0] - to[0] > 0.001;
    if (!facesViewer) continue;
    const run = runs.at(-1);
    const bend = heading(from, to) - heading(pointAt(loop, index - 2), from);
    if (run?.[0] === from && cos(bend) > cos(SHARPEST_CURVE)) run.unshift(to);
    else runs.push([to, from]);
  }
  return runs.map(wallThrough).toSorted((a, b) => Math.round(nearness(a) - nearness(b)));
}
