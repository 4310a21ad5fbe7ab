import type { ComponentChildren, VNode } from "preact";
import { Disc, roundWall } from "../../kit/cylinder";
import { metalFill } from "../../kit/paint";
import { curve } from "../../kit/paths";
import { arc } from "../../kit/projection";
import { clipAbove, round } from "../../kit/surface";
import { TIN_LIP, TINPLATE } from "../../kit/tin-colours";
import type { CakeSize } from "./round-cake";

type RoundTinProps = { size: Omit<CakeSize, "dome">; children: ComponentChildren };

/** A flared tin on the origin, around its children. */
export function RoundTin({ size: { radius, topRadius, height }, children }: RoundTinProps): VNode {
  const rim = round(topRadius, { at: [0, -height] });
  const lip = { stroke: TIN_LIP, "stroke-width": 4 + topRadius / 60 };
  return (
    <g>
      <Disc at={rim.at} radius={topRadius} fill={metalFill(TINPLATE, 180)} {...lip} />
      <g clip-path={clipAbove(rim)}>{children}</g>
      <path d={roundWall(radius, height, topRadius)} fill={metalFill(TINPLATE)} />
      <path d={curve(arc(topRadius, 0, 180, rim.at))} fill="none" {...lip} />
    </g>
  );
}
