import type { VNode } from "preact";
import type { Figure } from "../figure";
import { backToFront, cos, heading, lerp, ORIGIN, type Point, sin, times } from "../kit/maths";
import { Plate } from "../kit/plate";
import { onEllipse, TILT, UPRIGHT } from "../kit/projection";
import { round } from "../kit/surface";
import type { FormProps, SolidForm } from "./form";
import type { Pose } from "./posed";

type Cone = {
  /** How many pieces go round each row, from the bottom up. */
  rows: readonly number[];
  radius: number;
  topRadius: number;
  rowHeight: number;
  /** How far above level each piece faces, in degrees. */
  elevation: number;
};

export type Perch = {
  at: Point;
  pose: Pose;
  angle: number;
  row: number;
  index: number;
  /** The chink between it, its neighbour and the row above. */
  gap: Point;
};

const POSE_STEP = 30;

/** Rounded, so that pieces which face alike share a stamp. */
function facingOut(angle: number, elevation: number): Pose {
  const facing = Math.round(angle / POSE_STEP + 0.001) * POSE_STEP;
  const [right, near] = [cos(facing) * cos(elevation), sin(facing) * cos(elevation)];
  const up = sin(elevation) * UPRIGHT - near * TILT;
  return {
    tilt: near * UPRIGHT + sin(elevation) * TILT,
    lean: Math.round(heading(ORIGIN, [up, right])),
  };
}

/** The places that can be seen on a cone built in rows, in painting order. */
export function perchesOn({ rows, radius, topRadius, rowHeight, elevation }: Cone): Perch[] {
  return rows.flatMap((count, row) => {
    const reach = lerp(radius, topRadius, row / (rows.length - 1));
    const perches = times(count, (index): Perch => {
      const angle = 90 + ((index - Math.floor(count / 2) + (row % 2) / 2) * 360) / count;
      const at = onEllipse(reach, angle, [0, -row * rowHeight]);
      const gap = onEllipse(reach + 6, angle + 180 / count, [0, -(row + 0.4) * rowHeight]);
      return { at, pose: facingOut(angle, elevation), angle, row, index, gap };
    });
    return backToFront(perches.filter(({ angle }) => sin(angle) > -0.55));
  });
}

const PLATTER_RADIUS = 320;

/** A showpiece brings its own narrow platter, so that its height can fill the picture. */
export function showpieceOf(
  height: number,
  Piece: (props: FormProps) => VNode,
  workPoint: Point = [80, -height * 0.35],
): SolidForm {
  const draw = (props: FormProps): Figure => ({
    art: (
      <g>
        <Plate radius={PLATTER_RADIUS} />
        <Piece {...props} />
      </g>
    ),
    footprint: round(PLATTER_RADIUS),
    // Its summit stands over the middle of the platter, not over the far edge.
    height: height - PLATTER_RADIUS * TILT,
    top: round(PLATTER_RADIUS / 3, { at: [0, -height * 0.4] }),
    workPoint,
  });
  return { kind: "solid", usualPlace: "assiette", tins: ["assiette"], draw };
}
