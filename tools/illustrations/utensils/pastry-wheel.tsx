import { At } from "../kit/at";
import { fluted } from "../kit/outlines";
import { metalFill, STEEL } from "../kit/paint";
import { polygon } from "../kit/paths";
import { BLADE, BLADE_EDGE, type Tool, WoodenHandle } from "./tool";

export const PASTRY_WHEEL: Tool = {
  art: (
    <g>
      <At at={[-226, 0]}>
        <path
          d={polygon(fluted(60, 18, 6))}
          fill={metalFill(STEEL, 50)}
          stroke={BLADE_EDGE}
          stroke-width={1.6}
        />
        <circle r={42} fill={BLADE} />
        <path
          d="M0-12 96-8V8L0 12A12 12 0 0 1 0-12Z"
          fill={metalFill(STEEL, 90)}
          stroke={BLADE_EDGE}
        />
        <circle r={5} fill={BLADE_EDGE} />
      </At>
      <WoodenHandle />
    </g>
  ),
  tip: [-258, 44],
};
