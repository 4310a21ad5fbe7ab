import type { VNode } from "preact";
import { WOOD } from "../kit/boards";
import { darken, dim, lighten } from "../kit/colour";
import { Hand } from "../kit/hand";
import { add, type Point, rotated, scaled } from "../kit/maths";
import { linear, metalFill, STEEL, wallFill } from "../kit/paint";
import { dot } from "../kit/paths";

/** A utensil held at its origin and pointing left, and the point of it that does the work. */
export type Tool = { art: VNode; tip: Point };

/** The broad, soft reflections along a flat blade. */
export const BLADE = linear([
  [0, lighten(STEEL, 0.3)],
  [0.22, lighten(STEEL, 0.82)],
  [0.36, lighten(STEEL, 0.2)],
  [0.66, dim(STEEL, 0.16)],
  [0.82, lighten(STEEL, 0.4)],
  [1, dim(STEEL, 0.1)],
]);
export const BLADE_EDGE = dim(STEEL, 0.35);

export function WoodenHandle(): VNode {
  return (
    <g>
      <path d="M-116-15 78-20A20 20 0 0 1 78 20L-116 15Z" fill={wallFill(darken(WOOD, 0.3), 90)} />
      <rect x={-136} y={-15} width={24} height={30} rx={5} fill={metalFill(STEEL, 90)} />
    </g>
  );
}

export function RivetedHandle(): VNode {
  return (
    <g>
      <path
        d="M-116-17H70C96-17 98 26 74 26 56 26 50 18 20 18H-116Z"
        fill={wallFill("#4a352c", 90)}
      />
      <path d={[-96, -20, 58].map((x) => dot([x, 0], 5)).join("")} fill={lighten(STEEL, 0.5)} />
      <rect x={-128} y={-18} width={15} height={38} rx={4} fill={metalFill(STEEL, 90)} />
    </g>
  );
}

type Props = {
  tool: Tool;
  /** Where its tip goes. */
  on: Point;
  /** The direction from the tip to the elbow. */
  slant: number;
  scale?: number;
};

/** A right hand that brings a tool to a point. */
export function Wielding({ tool, on, slant, scale = 0.9 }: Props): VNode {
  const at = add(on, rotated(scaled(tool.tip, -scale), slant));
  return (
    <Hand pose="grip" at={at} turn={slant} scale={scale}>
      {tool.art}
    </Hand>
  );
}
