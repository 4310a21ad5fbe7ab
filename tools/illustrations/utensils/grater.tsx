import { dim, lighten } from "../kit/colour";
import { times } from "../kit/maths";
import { STEEL } from "../kit/paint";
import { BLADE, BLADE_EDGE, RivetedHandle, type Tool } from "./tool";

const ROWS = 5;
const TEETH = times(28 * ROWS, (index) => {
  const row = index % ROWS;
  return `M${-176 - Math.floor(index / ROWS) * 13 - (row % 2) * 6} ${row * 11 - 25}q-5 3 0 6`;
}).join("");

/** A long, fine rasp. */
export const GRATER: Tool = {
  art: (
    <g>
      <path
        d="M-124-16-156-37H-548Q-566-37-566-20V20Q-566 37-548 37H-156L-124 16Z"
        fill={BLADE}
        stroke={BLADE_EDGE}
        stroke-width={4}
      />
      <path
        d={TEETH}
        transform="translate(2 1)"
        fill="none"
        stroke={lighten(STEEL, 0.9)}
        stroke-width={2}
      />
      <path d={TEETH} fill="none" stroke={dim(STEEL, 0.6)} stroke-width={2.2} />
      <RivetedHandle />
    </g>
  ),
  tip: [-380, 0],
};
