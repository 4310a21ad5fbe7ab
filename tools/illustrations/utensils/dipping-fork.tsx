import { lighten } from "../kit/colour";
import { STEEL } from "../kit/paint";
import { BLADE_EDGE, type Tool, WoodenHandle } from "./tool";

const WIRES = "M-130 0H-250L-410-6M-400-28-296-20Q-262-16-250 0-270 18-304 17L-420 16";

/** Three long, thin prongs, which leave no mark under a chocolate. */
export const DIPPING_FORK: Tool = {
  art: (
    <g fill="none">
      <path d={WIRES} stroke={BLADE_EDGE} stroke-width={6.5} />
      <path d={WIRES} transform="translate(0 -1)" stroke={lighten(STEEL, 0.8)} stroke-width={2.6} />
      <WoodenHandle />
    </g>
  ),
  tip: [-350, -6],
};
