import { add, along, type Point, pointAt, sample, sin, towards } from "../../../kit/maths";
import { onEllipse } from "../../../kit/projection";

/** Reads "x y, x y", which keeps a shape on one line, above the one that it turns into. */
export function points(list: string): Point[] {
  return list.split(",").map((pair) => {
    const [x = 0, y = 0] = pair.trim().split(" ").map(Number);
    return [x, y];
  });
}

/** How many points make a curve look smooth. */
export const SMOOTHNESS = 16;

/** A way from one point to another, which `bow` bends upwards. */
export function route(from: Point, to: Point, bow = 0): Point[] {
  return sample(SMOOTHNESS, (share): Point => {
    const [x, y] = towards(from, to, share);
    return [x, y - 4 * bow * share * (1 - share)];
  });
}

/** The first part of a line, as far as a hand has drawn it. */
export function drawnPart(path: readonly Point[], share: number): Point[] {
  return [...path.slice(0, Math.floor(share * (path.length - 1)) + 1), along(path, share)];
}

/** A closed path that a tool goes round, once every 360 degrees. */
export type Circuit = (degrees: number) => Point;

export function circuit(radius: number, centre: Point): Circuit {
  return (degrees) => onEllipse(radius, degrees, centre);
}

export function figureOfEight(reach: number, centre: Point): Circuit {
  return (degrees) => add(centre, [reach * sin(degrees), reach * 0.3 * sin(degrees * 2)]);
}

export function pairs<T>(items: readonly T[]): [T, T][] {
  return items.slice(1).map((item, index) => [items[index] ?? item, item]);
}

/** Cuts every corner, once a pass, and keeps both ends. */
export function rounded(path: readonly Point[], passes: number): readonly Point[] {
  if (passes === 0) return path;
  const cut = path.flatMap((point, index) =>
    [-1, 1].map((side) => towards(point, pointAt(path, index + side), 0.25)),
  );
  return rounded(cut, passes - 1);
}
