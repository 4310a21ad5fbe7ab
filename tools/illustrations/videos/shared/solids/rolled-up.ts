import { cos, type Point, sample, sin } from "../../../kit/maths";

const STEP = 5;

type Sheet = {
  length: number;
  /** From one coil to the next. */
  pitch: number;
  /** The radius of the first coil. */
  core: number;
};

export type Roll = { spine: Point[]; centre: Point; radius: number };

/** A sheet that lay from 0 to the right, seen from the side with this much of it rolled up. */
export function rolledUp({ length, pitch, core }: Sheet, rolled: number): Roll {
  const radiusAt = (distance: number): number =>
    Math.sqrt(core ** 2 + (pitch * distance) / Math.PI);
  const radius = radiusAt(rolled);
  const centre: Point = [rolled, radius + pitch / 2];
  const spine = sample(Math.round(length / STEP), (share): Point => {
    const distance = share * length;
    if (distance >= rolled) return [distance, pitch / 2];
    const coil = radiusAt(distance);
    const angle = (360 * (radius - coil)) / pitch;
    return [rolled - coil * sin(angle), centre[1] - coil * cos(angle)];
  });
  return { spine, centre, radius: radius + pitch / 2 };
}
