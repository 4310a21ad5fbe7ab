import type { VNode } from "preact";
import { brightness, darken, mix } from "../../../kit/colour";
import { filter } from "../../../kit/light";
import { clamp, cos, lerp, sample, sin, times } from "../../../kit/maths";
import { lit } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { TILT } from "../../../kit/projection";
import { dotProduct, inPicture, moved, perpendicular, unit, type Vector } from "./space";

// Seen close up, a pale cream is nothing but its shape, so these are modelled and lit facet by facet.

/** The point at an angle around a shape and a share of the way along it. */
export type Skin = (angle: number, share: number) => Vector;

const SUN = unit([-0.62, 0.32, 0.72]);
const EYE = unit([0, 1, TILT]);
const GLINT = unit(moved(SUN, EYE));

/** Doubles the opacity, or the table would show between the facets. */
const SEAL_SEAMS = "1 0 0 0 0 0 1 0 0 0 0 0 1 0 0 0 0 0 2 0";
const DEEP_SHADE = "#96602a";

type Finish = {
  colour: string;
  /** From matt at 0 to wet at 1. */
  shine?: number;
};

type Props = Finish & {
  skin: Skin;
  facets: readonly [around: number, lengthwise: number];
  /** How little light reaches a point of the skin, from 0 to 1: in a groove, or underneath. */
  hollowness?(angle: number, share: number): number;
  /** Melts the facets together. */
  blur: number;
};

function toneOf({ colour, shine = 0.3 }: Finish, normal: Vector, hollow: number): string {
  const shade = clamp((1 - dotProduct(normal, SUN)) * 0.6 + hollow, 0, 1.2);
  const deepest = mix(darken(colour, lerp(0.85, 0.12, brightness(colour))), DEEP_SHADE, 0.19);
  const glint = Math.max(0, dotProduct(normal, GLINT)) ** 36;
  return mix(mix(lit(colour, 0.22), deepest, shade ** 1.3), "#ffffff", glint * shine);
}

export function Sculpted({
  skin,
  facets: [around, lengthwise],
  hollowness,
  blur,
  ...finish
}: Props): VNode {
  const turn = 360 / around;
  const grid = sample(lengthwise + 1, (share) =>
    times(around, (column) => skin(column * turn, share)),
  );
  const corner = (row: number, column: number): Vector => grid[row]?.[column % around] ?? [0, 0, 0];
  const inSight = times(around * lengthwise, (index) => {
    const [row, column] = [Math.floor(index / around), index % around];
    const corners = [
      corner(row, column),
      corner(row, column + 1),
      corner(row + 1, column + 1),
      corner(row + 1, column),
    ] as const;
    const [a, b, c, d] = corners;
    return {
      corners,
      normal: perpendicular(moved(c, a, -1), moved(d, b, -1)),
      nearness: Math.round(dotProduct(moved(a, c), EYE)),
      hollow: hollowness?.((column + 0.5) * turn, row / lengthwise) ?? 0,
    };
  }).filter(({ normal }) => dotProduct(normal, EYE) > -0.05);
  const melting = (
    <>
      <feColorMatrix values={SEAL_SEAMS} result="solid" />
      <feGaussianBlur stdDeviation={blur} />
      <feComposite in2="solid" operator="atop" />
    </>
  );
  return (
    <g filter={filter(0.03, melting)} stroke-width={1.2}>
      {inSight
        .toSorted((a, b) => a.nearness - b.nearness)
        .map(({ corners, normal, hollow }) => {
          const tone = toneOf(finish, normal, hollow);
          return <path d={polygon(corners.map(inPicture))} fill={tone} stroke={tone} />;
        })}
    </g>
  );
}

const UP: Vector = [0, 0, 1];
const NUDGE = 0.001;

/** The skin around a line. Its back is at 90°, and its underside at 270°. */
export function tubeAlong(
  spine: (share: number) => Vector,
  girth: (angle: number, share: number) => number,
): Skin {
  return (angle, share) => {
    const ahead = moved(spine(Math.min(1, share + NUDGE)), spine(Math.max(0, share - NUDGE)), -1);
    const side = perpendicular(UP, ahead);
    const reach = girth(angle, share);
    return moved(
      moved(spine(share), side, reach * cos(angle)),
      perpendicular(ahead, side),
      reach * sin(angle),
    );
  };
}

export function underside(angle: number): number {
  return Math.max(0, 0.25 - sin(angle)) * 0.36;
}
