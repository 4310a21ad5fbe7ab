import { cos, lerp, type Point, pointAt, polar, rotated, sample, sin, times } from "../kit/maths";
import { TILT } from "../kit/projection";

// Round things that do not stand level: a macaron on its edge, a chou on the side of a cone.

export type Pose = {
  /** How much of its top is seen: edge on at 0, full face at 1. */
  tilt: number;
  /** Its axis, clockwise from upright. Unlike a `turn`, this leaves the light where it is. */
  lean: number;
  /** When only the far half is left: the direction of the cut. */
  cut?: number;
};

export type Ring = readonly [radius: number, height: number];

export const LEVEL: Pose = { tilt: TILT, lean: 0 };

const RING_POINTS = 61;
const OUTLINE_POINTS = 120;

/** A point of a ring, in the picture. The angle is as in `onEllipse`. */
export function posed({ tilt, lean }: Pose, [radius, height]: Ring, angle: number): Point {
  const rise = height * Math.sqrt(1 - tilt ** 2);
  return rotated([radius * cos(angle), radius * sin(angle) * tilt - rise], lean);
}

/** The angle at a share of the way round whatever the cut has left. */
export function angleAt({ cut }: Pose, share: number): number {
  return cut === undefined ? share * 360 : cut + lerp(180, 360, share);
}

function farthest(points: readonly Point[], [u, v]: Point): Point {
  const reaches = points.map(([x, y]) => Math.round((x * u + y * v) * 100));
  return pointAt(points, reaches.indexOf(Math.max(...reaches)));
}

/** The outline of a solid through these rings, which must have no waist. */
export function posedOutline(pose: Pose, rings: readonly Ring[]): Point[] {
  const points = rings.flatMap((ring) =>
    sample(RING_POINTS, (share) => posed(pose, ring, angleAt(pose, share))),
  );
  const corners = times(OUTLINE_POINTS, (index) =>
    farthest(points, polar(1, (index * 360) / OUTLINE_POINTS)),
  );
  return [...new Set(corners)];
}

/** The face that the cut lays open in the same solid. */
export function sectionOf(pose: Pose, rings: readonly Ring[]): Point[] {
  const side = (share: number): Point[] =>
    rings.map((ring) => posed(pose, ring, angleAt(pose, share)));
  return [...side(0), ...side(1).toReversed()];
}

export function posedArc(pose: Pose, ring: Ring, from: number, to: number): Point[] {
  return sample(7, (share) => posed(pose, ring, lerp(from, to, share)));
}
