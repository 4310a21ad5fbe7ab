import { add, clamp, type Point, pointAt, polar, sin } from "../../../kit/maths";

/** A fold that starts this far along the dough, and is closed when `progress` is 1. */
type Fold = {
  from: number;
  radius: number;
  progress: number;
  /** Over how much more of its length the flap bends when half lifted. */
  sag?: number;
};

const STEP = 4;

function bendAt(distance: number, { from, radius, progress, sag = 120 }: Fold): number {
  const length = Math.PI * radius + sag * sin(progress * 180);
  return 180 * progress * clamp((distance - from) / length, 0, 1);
}

/** The spine of the right half of a sheet, from its middle. */
export function foldedHalf(length: number, thickness: number, folds: readonly Fold[]): Point[] {
  const spine: Point[] = [[0, thickness / 2]];
  for (let distance = STEP / 2; distance < length; distance += STEP) {
    const direction = folds.reduce((sum, fold) => sum + bendAt(distance, fold), 0);
    spine.push(add(pointAt(spine, spine.length), polar(STEP, direction)));
  }
  return spine;
}

/** One spine from two halves, of which the first is mirrored. */
export function joined(left: readonly Point[], right: readonly Point[]): Point[] {
  return [...left.map(([x, height]): Point => [-x, height]).toReversed(), ...right.slice(1)];
}
