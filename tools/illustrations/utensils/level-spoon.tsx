import { topFill } from "../kit/paint";
import { TABLESPOON } from "./stirrers";
import type { Tool } from "./tool";

/** A spoon full of a liquid of this colour, which runs off its tip. */
export function levelSpoon(colour: string): Tool {
  const art = (
    <g>
      {TABLESPOON.art}
      <ellipse cx={-330} cy={2} rx={53} ry={33} fill={topFill(colour)} />
    </g>
  );
  return { art, tip: [-376, 0] };
}
