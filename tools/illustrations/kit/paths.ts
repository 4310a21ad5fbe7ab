import { add, heading, lerp, type Point, pointAt, polar, sin } from "./maths";
import { type Seed, seeded } from "./random";

function tenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** A point as path data. */
export function xy([x, y]: Point): string {
  return `${tenth(x)} ${tenth(y)}`;
}

export function line(points: readonly Point[]): string {
  return `M${points.map(xy).join("L")}`;
}

export function polygon(points: readonly Point[]): string {
  return `${line(points)}Z`;
}

function spline(segments: number, point: (index: number) => Point): string {
  let path = `M${xy(point(0))}`;
  for (let index = 0; index < segments; index++) {
    const [a, b, c, d] = [point(index - 1), point(index), point(index + 1), point(index + 2)];
    const leaving: Point = [b[0] + (c[0] - a[0]) / 6, b[1] + (c[1] - a[1]) / 6];
    const arriving: Point = [c[0] - (d[0] - b[0]) / 6, c[1] - (d[1] - b[1]) / 6];
    path += `C${xy(leaving)} ${xy(arriving)} ${xy(c)}`;
  }
  return path;
}

/** A smooth open line through the points. */
export function curve(points: readonly Point[]): string {
  return spline(points.length - 1, (index) => pointAt(points, index));
}

/** A smooth closed shape through the points. */
export function blob(points: readonly Point[]): string {
  const count = points.length;
  return `${spline(count, (index) => pointAt(points, (index + count) % count))}Z`;
}

/** A closed shape of smooth sides, with a corner where one meets the next. */
export function patch(...sides: (readonly Point[])[]): string {
  return `M${sides.map((side) => curve(side).slice(1)).join("L")}Z`;
}

/** The same points, made by hand. */
export function wobble(points: readonly Point[], reach: number, seed: Seed = 0): Point[] {
  const random = seeded(seed);
  return points.map((point) => add(point, [random.around(reach), random.around(reach)]));
}

/** The two edges of a stroke whose width varies along its spine. */
export function edgesOf(
  spine: readonly Point[],
  widthAt: (share: number, index: number) => number,
): [left: Point[], right: Point[]] {
  const edge = (side: number): Point[] =>
    spine.map((point, index) => {
      const direction = heading(pointAt(spine, index - 1), pointAt(spine, index + 1));
      return add(point, polar(widthAt(index / (spine.length - 1), index) / 2, direction + side));
    });
  return [edge(-90), edge(90)];
}

/** A brush stroke to fill, widest in the middle. Its spine needs three points or more. */
export function taper(spine: readonly Point[], width: number, endWidth = 0): string {
  const [left, right] = edgesOf(spine, (share) => lerp(endWidth, width, sin(share * 180)));
  return patch(left, right.toReversed());
}

/** An ellipse as path data: join hundreds into one path for seeds, grains or bubbles. */
export function dot([x, y]: Point, radius: number, radiusY = radius): string {
  const half = `a${xy([radius, radiusY])} 0 1 0 `;
  const width = tenth(radius * 2);
  return `M${xy([x - radius, y])}${half}${width} 0${half}${-width} 0`;
}
