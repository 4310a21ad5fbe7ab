import {
  add,
  cos,
  ORIGIN,
  type Point,
  pointAt,
  rotated,
  sample,
  scaled,
  sin,
  times,
  towards,
} from "./maths";
import { bezier, resized, shifted } from "./outlines";
import { dot, polygon } from "./paths";
import { seeded } from "./random";

export type Oval = {
  at?: Point;
  rx: number;
  ry: number;
  turn?: number;
  /** An ellipse at 1, squarer below, more pointed above. */
  roundness?: number;
  /** How much narrower its foot is than its middle, as a share. */
  pinch?: number;
};

const OVAL_POINTS = 40;

/** Clockwise from the right. All ovals have as many points, so one can be blended into another. */
export function oval({ at = ORIGIN, rx, ry, turn = 0, roundness = 1, pinch = 0 }: Oval): Point[] {
  const bent = (value: number): number => Math.sign(value) * Math.abs(value) ** roundness;
  return times(OVAL_POINTS, (index) => {
    const angle = ((index + 0.5) * 360) / OVAL_POINTS;
    const down = bent(sin(angle));
    return add(at, rotated([rx * bent(cos(angle)) * (1 - pinch * down), ry * down], turn));
  });
}

/** An upright outline, on a wall that runs downhill to the right by this slope. */
export function slanted(outline: readonly Point[], slope: number): Point[] {
  return outline.map(([x, y]) => [x, y + x * slope]);
}

/** All that an outline covers as it slides along and changes size, as path data. */
export function extruded(
  outline: readonly Point[],
  by: Point,
  sizeAt: (share: number) => number = () => 1,
): string {
  return sample(24, (share) =>
    polygon(shifted(resized(outline, sizeAt(share)), scaled(by, share))),
  ).join("");
}

/** A round strand of dough along a Bézier curve, as path data. */
export function strand(controls: readonly Point[], radiusAt: (share: number) => number): string {
  return sample(36, (share) => dot(bezier(controls, share), radiusAt(share))).join("");
}

/** A shape whose corners have softened as the dough rose. */
export function softCornered(corners: readonly Point[]): Point[] {
  return corners.flatMap((corner, index) => {
    const neighbour = (step: number): Point =>
      pointAt(corners, (index + step + corners.length) % corners.length);
    const bend = [
      towards(corner, neighbour(-1), 0.44),
      corner,
      corner,
      towards(corner, neighbour(1), 0.44),
    ];
    return sample(8, (share) => bezier(bend, share));
  });
}

/** Points strewn over the box of an outline, one for each `area` square pixels. */
export function strewnOver(outline: readonly Point[], area: number): Point[] {
  const random = seeded(area);
  const [xs, ys] = [outline.map(([x]) => x), outline.map(([, y]) => y)];
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const cell = Math.sqrt(area);
  const columns = Math.ceil((Math.max(...xs) - left) / cell);
  const rows = Math.ceil((Math.max(...ys) - top) / cell);
  return times(columns * rows, (index) => [
    left + cell * ((index % columns) + random.between(0, 1)),
    top + cell * (Math.floor(index / columns) + random.between(0, 1)),
  ]);
}
