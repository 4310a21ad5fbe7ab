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
} from "../../kit/maths";
import { resized, shifted } from "../../kit/outlines";
import { dot, polygon } from "../../kit/paths";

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

export function blended(from: readonly Point[], to: readonly Point[], share: number): Point[] {
  return from.map((point, index) => towards(point, pointAt(to, index), share));
}

/** An upright outline, on a wall that runs downhill to the right by this slope. */
export function slanted(outline: readonly Point[], slope: number): Point[] {
  return outline.map(([x, y]) => [x, y + x * slope]);
}

/** All that an outline covers as it slides along and changes size, as path data. */
export function swept(
  outline: readonly Point[],
  by: Point,
  sizeAt: (share: number) => number = () => 1,
): string {
  return sample(24, (share) =>
    polygon(shifted(resized(outline, sizeAt(share)), scaled(by, share))),
  ).join("");
}

/** The point at a share of the curve that these control points pull on. */
export function bezier(controls: readonly Point[], share: number): Point {
  if (controls.length === 1) return pointAt(controls, 0);
  return bezier(blended(controls.slice(0, -1), controls.slice(1), share), share);
}

/** A round strand of dough along a Bézier curve, as path data. */
export function strand(controls: readonly Point[], radiusAt: (share: number) => number): string {
  return sample(36, (share) => dot(bezier(controls, share), radiusAt(share))).join("");
}

/** A shape whose corners have softened as the dough rose. */
export function rounded(corners: readonly Point[]): Point[] {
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
