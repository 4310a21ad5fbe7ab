import type { VNode } from "preact";
import type { Box } from "../../figure";
import { add } from "../../kit/maths";
import { Steam } from "../../kit/steam";
import { clipAbove, inset } from "../../kit/surface";
import plat from "../../places/plat";
import { WATER } from "../plain-mixtures";
import type { Setting } from "../scene";
import { stage } from "../stage";

/** A tin or a pan standing in a dish of steaming water. */
export function WaterBath({ box, ...setting }: Setting & { box: Box }): VNode {
  const dish = stage({ ...setting, subject: WATER, place: { name: "plat", ...plat } }, box);
  const tin = stage(setting, { centre: add(dish.top.at, [0, -36]), width: 540, height: 350 });
  return (
    <g>
      {dish.art}
      <g clip-path={clipAbove(dish.rim ?? dish.top)}>{tin.art}</g>
      <Steam over={inset(dish.top, -200)} opacity={0.5} />
    </g>
  );
}
