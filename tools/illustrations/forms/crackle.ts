import { add, cos, distance, ORIGIN, type Point, polar, scaled, sin, times } from "../kit/maths";
import { type Seed, seeded } from "../kit/random";
import { round, scatterOn } from "../kit/surface";

type Islet = { centre: Point; edge: Point[] };

/** Of a crust in one piece. Smaller islets need fewer. */
const CORNERS = 100;

/** No crack runs straight. */
function meandering([u, v]: Point, phase: number): Point {
  return [u + 0.06 * sin(v * 330 + phase), v + 0.06 * sin(u * 290 - phase)];
}

function insideDisc(point: Point): Point {
  return scaled(point, 1 / Math.max(1, distance(ORIGIN, point)));
}

/** How far one can go from a centre before coming within `gap` of a neighbour's ground. */
function reachOf(centre: Point, [u, v]: Point, neighbours: readonly Point[], gap: number): number {
  const limits = neighbours.map((other) => {
    const apart = distance(centre, other);
    const approach = (other[0] - centre[0]) * u + (other[1] - centre[1]) * v;
    return approach > 0 ? (Math.max(0, apart / 2 - gap) * apart) / approach : 1;
  });
  return Math.min(...limits);
}

/** A crust of radius 1, broken into islets by cracks that are about `gap` wide. */
export function crackle(count: number, gap: number, seed: Seed): Islet[] {
  const random = seeded(seed);
  const centres = scatterOn(round(1), count, seed, 0.62).map(({ local }) => scaled(local, 1.08));
  const longest = 1.7 / Math.sqrt(count);
  const corners = Math.round(CORNERS / Math.sqrt(count));
  const phase = random.between(0, 360);
  return centres.map((centre) => {
    const widest = random.between(0, 360);
    const edge = times(corners, (index) => {
      const angle = (index * 360) / corners;
      const direction = polar(1, angle);
      const margin = gap * (0.45 + 0.55 * cos(angle - widest));
      const reach = Math.min(longest, reachOf(centre, direction, centres, margin));
      const corner = add(centre, scaled(direction, reach + random.around(gap * 0.16)));
      return insideDisc(meandering(corner, phase));
    });
    return { centre, edge };
  });
}
