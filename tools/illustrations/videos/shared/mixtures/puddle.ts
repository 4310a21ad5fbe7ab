import { add, type Point } from "../../../kit/maths";
import { circle } from "../../../kit/outlines";
import { blob, wobble } from "../../../kit/paths";
import { projectAll } from "../../../kit/projection";

type Puddle = { at: Point; radius: number; lobes: number; unevenness: number; seed?: number };

/** A roughly round patch that lies level, as path data. */
export function puddle({ at, radius, lobes, unevenness, seed }: Puddle): string {
  const edge = projectAll(wobble(circle(radius, lobes), unevenness, seed));
  return blob(edge.map((point) => add(point, at)));
}
