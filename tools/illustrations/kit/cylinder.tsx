import type { SVGAttributes, VNode } from "preact";
import { ORIGIN, type Point } from "./maths";
import { topFill, wallFill } from "./paint";
import { xy } from "./paths";
import { TILT } from "./projection";

type DiscProps = { radius: number; at?: Point } & Pick<
  SVGAttributes<SVGEllipseElement>,
  "fill" | "fill-opacity" | "stroke" | "stroke-width" | "stroke-opacity"
>;

/** A level circle. */
export function Disc({ radius, at = ORIGIN, fill = "none", ...paint }: DiscProps): VNode {
  return <ellipse cx={at[0]} cy={at[1]} rx={radius} ry={radius * TILT} fill={fill} {...paint} />;
}

/** The near half of a round wall that stands on the origin, as path data. */
export function roundWall(radius: number, height: number, topRadius = radius): string {
  const foot = `A${xy([radius, radius * TILT])} 0 0 0 ${xy([radius, 0])}`;
  const lip = `A${xy([topRadius, topRadius * TILT])} 0 0 1 ${xy([-topRadius, -height])}`;
  return `M${xy([-radius, 0])}${foot}L${xy([topRadius, -height])}${lip}Z`;
}

type CylinderProps = {
  radius: number;
  height: number;
  topRadius?: number;
  colour: string;
  topColour?: string;
};

export function Cylinder({
  radius,
  height,
  topRadius = radius,
  colour,
  topColour = colour,
}: CylinderProps): VNode {
  return (
    <g>
      <path d={roundWall(radius, height + 1, topRadius)} fill={wallFill(colour)} />
      <Disc at={[0, -height]} radius={topRadius} fill={topFill(topColour)} />
    </g>
  );
}
