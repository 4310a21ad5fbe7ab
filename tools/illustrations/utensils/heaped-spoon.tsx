import { Gloss } from "../kit/light";
import { ballFill } from "../kit/paint";
import { TABLESPOON } from "./stirrers";
import type { Tool } from "./tool";

/** A spoon heaped with something soft of this colour, about to slide off its end. */
export function heapedSpoon(colour: string): Tool {
  const art = (
    <g>
      {TABLESPOON.art}
      <path
        d="M-386 6C-382-24-348-38-328-50-300-62-262-40-254-4-260 26-304 36-342 32-354 48-382 40-386 6Z"
        fill={ballFill(colour)}
      />
      <Gloss
        along={[
          [-368, -4],
          [-350, -24],
          [-320, -38],
        ]}
        width={3.5}
        opacity={0.6}
      />
    </g>
  );
  return { art, tip: [-326, 0] };
}
