import {
  add,
  lastPoint,
  type Point,
  pointAt,
  rotated,
  sample,
  scaled,
  towards,
} from "../../../kit/maths";
import { edgesOf } from "../../../kit/paths";
import { BEND_STEPS, PLY } from "../folded-sheet";

/** The line that runs along a flap, so many plies further in, from its bend to its free end. */
export function insideOf(flap: readonly Point[], plies: number): Point[] {
  const [, inside] = edgesOf(flap.slice(BEND_STEPS), () => 2 * plies * PLY);
  return inside;
}

/** One line, then another that comes back along it, joined by a half turn. */
export function doubledBack(out: readonly Point[], back: readonly Point[]): Point[] {
  const end = lastPoint(out);
  const pivot = towards(end, pointAt(back, 0), 0.5);
  const spoke = add(end, scaled(pivot, -1));
  const halfTurn = sample(11, (share) => add(pivot, rotated(spoke, share * 180)));
  return [...out, ...halfTurn.slice(1, -1), ...back];
}

/** A flap whose free end is tucked under it. */
export function hemmed(flap: readonly Point[]): Point[] {
  return doubledBack(flap, insideOf(flap, 1).toReversed());
}
