import { dim } from "../kit/colour";
import { metalFill, STEEL } from "../kit/paint";
import { BLADE_EDGE, type Tool, WoodenHandle } from "./tool";

/** The French économe: a pointed gutter with two slits. */
export const PEELER: Tool = {
  art: (
    <g>
      <path
        d="M-130-13-160-19H-262Q-292-15-312 0-292 15-262 19H-160L-130 13Z"
        fill={metalFill(STEEL, 90)}
        stroke={BLADE_EDGE}
        stroke-width={1.4}
      />
      <path d="M-172-8H-258M-172 8H-258" stroke={dim(STEEL, 0.7)} stroke-width={4.5} />
      <WoodenHandle />
    </g>
  ),
  tip: [-220, 8],
};
