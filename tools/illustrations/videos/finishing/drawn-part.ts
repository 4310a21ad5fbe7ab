import { along, type Point } from "../../kit/maths";

/** The first part of a line, as far as a hand has drawn it. */
export function drawnPart(path: readonly Point[], share: number): Point[] {
  return [...path.slice(0, Math.floor(share * (path.length - 1)) + 1), along(path, share)];
}
