import {
  add,
  backToFront,
  distance,
  lastPoint,
  lerp,
  ORIGIN,
  type Point,
  pointAt,
  polar,
  rotated,
  sample,
  scaled,
  times,
} from "./maths";
import { circle, rectangle, turned } from "./outlines";
import { clip } from "./paint";
import { blob, polygon } from "./paths";
import { project } from "./projection";
import { type Seed, seeded } from "./random";
import { wallsOf } from "./walls";

/** A patch that can carry things: the top of a cake, the level in a bowl, the well of a plate. */
export type Surface = {
  shape: "round" | "rectangle";
  /** Its centre in the picture, at the height of its edge. */
  at: Point;
  halfWidth: number;
  /** Measured on the table, before the view shortens it. */
  halfDepth: number;
  turn: number;
  /** How far its middle rises above its edge. */
  dome: number;
  /** The share of its radius that is a hole, as on a ring. */
  hole: number;
  /** The size of what lies on it. At 1, a centimetre is 28 pixels. */
  scale: number;
};

const LEVEL = { at: ORIGIN, turn: 0, dome: 0, hole: 0, scale: 1 };

export function round(radius: number, options: Partial<Surface> = {}): Surface {
  return { ...LEVEL, shape: "round", halfWidth: radius, halfDepth: radius, ...options };
}

export function rectangular(
  halfWidth: number,
  halfDepth: number,
  options: Partial<Surface> = {},
): Surface {
  return { ...LEVEL, shape: "rectangle", halfWidth, halfDepth, ...options };
}

/** The radius of the largest circle that a surface holds. */
export function narrowerHalf({ halfWidth, halfDepth }: Surface): number {
  return Math.min(halfWidth, halfDepth);
}

export function inset(surface: Surface, margin: number): Surface {
  return {
    ...surface,
    halfWidth: Math.max(0, surface.halfWidth - margin),
    halfDepth: Math.max(0, surface.halfDepth - margin),
  };
}

export function raised(surface: Surface, height: number): Surface {
  return { ...surface, at: add(surface.at, [0, -height]) };
}

/** Where a surface ends up inside `<At at scale>`. */
export function movedSurface(surface: Surface, at: Point, scale: number): Surface {
  return {
    ...surface,
    at: add(at, scaled(surface.at, scale)),
    halfWidth: surface.halfWidth * scale,
    halfDepth: surface.halfDepth * scale,
    dome: surface.dome * scale,
    scale: surface.scale * scale,
  };
}

function outwardness({ shape }: Surface, [u, v]: Point): number {
  return shape === "round" ? distance(ORIGIN, [u, v]) : Math.max(Math.abs(u), Math.abs(v));
}

/** From -1 to 1 across and from back to front, to the picture. */
export function pointOn(surface: Surface, [u, v]: Point): Point {
  const onTable = rotated([u * surface.halfWidth, v * surface.halfDepth], surface.turn);
  const height = surface.dome * (1 - outwardness(surface, [u, v]) ** 2);
  return add(surface.at, project(onTable, height));
}

/** Its edge seen from above, around the origin, for a `Prism` to raise. */
export function planOf({ shape, halfWidth, halfDepth, turn }: Surface, corner = 0): Point[] {
  return shape === "round"
    ? circle(halfWidth)
    : turned(rectangle(halfWidth, halfDepth, corner), turn);
}

export function edgeOf(surface: Surface): Point[] {
  const edge = surface.shape === "round" ? circle(1, 24) : rectangle(1, 1);
  return edge.map((point) => pointOn(surface, point));
}

/** Its edge as path data, to fill or to clip with. */
export function pathOf(surface: Surface): string {
  return (surface.shape === "round" ? blob : polygon)(edgeOf(surface));
}

const HEADROOM = 900;

/** A value for `clip-path` that hides whatever lies behind the near wall under this opening. */
export function clipAbove(opening: Surface): string {
  const outline = opening.shape === "round" ? circle(1) : rectangle(1, 1);
  const edge = outline.map((point) => pointOn(opening, point));
  const near = wallsOf(edge)
    .flatMap(({ points }) => points)
    .toSorted(([a], [b]) => a - b);
  const sky = [
    add(lastPoint(near), [HEADROOM, -HEADROOM]),
    add(pointAt(near, 0), [-HEADROOM, -HEADROOM]),
  ];
  return clip(polygon([...near, ...sky]));
}

/** A place for one thing. `local` is what `pointOn` takes; `order`, from 0 to 1, says when a cook fills it. */
export type Spot = { at: Point; local: Point; order: number };

/** From points in the order of laying, as `pointOn` takes them, to spots from back to front. */
export function spotsAt(surface: Surface, locals: Point[]): Spot[] {
  return backToFront(
    locals.map((local, index) => ({
      at: pointOn(surface, local),
      local,
      order: index / locals.length,
    })),
  );
}

const GOLDEN_ANGLE = 137.508;

/** Spots that look strewn but leave no clump or bald patch, from back to front. */
export function scatterOn(surface: Surface, count: number, seed: Seed = 0, disorder = 0.5): Spot[] {
  const random = seeded(seed);
  const start = random.between(0, 360);
  const jitter = disorder / Math.sqrt(count);
  const locals = times(count, (index): Point => {
    const share = (index + 0.5) / count;
    const angle = start + index * GOLDEN_ANGLE;
    const even: Point =
      surface.shape === "round"
        ? polar(Math.sqrt(lerp(surface.hole ** 2, 1, share)), angle)
        : [lerp(-1, 1, share), lerp(-1, 1, (angle / 360) % 1)];
    return add(scaled(even, 1 - jitter), [random.around(jitter), random.around(jitter)]);
  });
  return spotsAt(surface, locals);
}

function rings({ halfWidth, halfDepth, hole }: Surface, spacing: number): Point[] {
  const count = Math.round(Math.min(halfWidth, halfDepth) / spacing);
  if (count === 0) return [ORIGIN];
  return sample(count + 1, (share) => 1 - share)
    .filter((radius) => radius >= hole)
    .flatMap((radius, ring) => {
      const around = Math.max(
        1,
        Math.round((Math.PI * (halfWidth + halfDepth) * radius) / spacing),
      );
      return times(around, (index) => polar(radius, 90 + ((index + ring * 0.4) * 360) / around));
    });
}

function rows({ halfWidth, halfDepth }: Surface, spacing: number): Point[] {
  const across = (half: number): number[] =>
    sample(Math.round((2 * half) / spacing) + 1, (share) => lerp(-1, 1, share));
  return across(halfWidth).flatMap((u) => across(halfDepth).map((v): Point => [u, v]));
}

/** Tidy rings or rows about `spacing` apart, the outermost on the edge, from back to front. */
export function arrangeOn(surface: Surface, spacing: number): Spot[] {
  return spotsAt(surface, (surface.shape === "round" ? rings : rows)(surface, spacing));
}
