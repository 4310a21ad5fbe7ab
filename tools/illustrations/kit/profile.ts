import { cos, lastPoint, lerp, type Point, pointAt, sample, towards } from "./maths";
import { mirrored } from "./outlines";
import { polygon } from "./paths";
import { onEllipse, TILT } from "./projection";

/** The side of something round, from its foot to its mouth. Its corners are rounded off. */
export type Profile = readonly Point[];

const ROUNDINGS = 4;
const SILHOUETTE_STEPS = 64;

function cutCorners(points: readonly Point[]): Point[] {
  const cuts = points.slice(1).flatMap((to, index) => {
    const from = pointAt(points, index);
    return [towards(from, to, 0.25), towards(from, to, 0.75)];
  });
  return [pointAt(points, 0), ...cuts, lastPoint(points)];
}

/** From the radius at each of a few heights: `{ 0: 40, 90: 60 }` is a tumbler. */
export function profileOf(radii: Record<number, number>): Profile {
  let points = Object.entries(radii).map(([height, radius]): Point => [radius, Number(height)]);
  for (let round = 0; round < ROUNDINGS; round++) points = cutCorners(points);
  return points;
}

export function mouthOf(profile: Profile): { radius: number; height: number } {
  const [radius, height] = lastPoint(profile);
  return { radius, height };
}

export function radiusAt(profile: Profile, level: number): number {
  return profile.find(([, height]) => height >= level)?.[0] ?? mouthOf(profile).radius;
}

/** The part between two heights, `inset` narrower. */
export function partOf(profile: Profile, from: number, to: number, inset = 0): Profile {
  const rings: Point[] = [
    [radiusAt(profile, from), from],
    ...profile.filter(([, height]) => height > from && height < to),
    [radiusAt(profile, to), to],
  ];
  return rings.map(([radius, height]) => [radius - inset, height]);
}

/** Path data for the outline of all its rings together. */
export function silhouetteOf(profile: Profile): string {
  const top = Math.min(...profile.map(([radius, height]) => -height - radius * TILT));
  const bottom = Math.max(...profile.map(([radius, height]) => -height + radius * TILT));
  const right = sample(SILHOUETTE_STEPS, (share): Point => {
    const y = lerp(top, bottom, (1 - cos(share * 180)) / 2);
    const squares = profile.map(([radius, height]) => radius ** 2 - ((y + height) / TILT) ** 2);
    return [Math.sqrt(Math.max(0, ...squares)), y];
  });
  return polygon([...right, ...mirrored(right)]);
}

/** A line up the wall between two heights, at an angle as in `onEllipse`. */
export function meridianOf(profile: Profile, degrees: number, from: number, to: number): Point[] {
  return sample(7, (share) => {
    const height = lerp(from, to, share);
    return onEllipse(radiusAt(profile, height), degrees, [0, -height]);
  });
}
