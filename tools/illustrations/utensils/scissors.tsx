import type { VNode } from "preact";
import { BLADE, BLADE_EDGE, type Tool } from "./tool";

function Half({ side }: { side: number }): VNode {
  return (
    <g transform={`translate(-170)scale(1 ${side})rotate(12)`}>
      <path
        d="M70-7 0-15Q-110-22-190 2L0 10 70 7Z"
        fill={BLADE}
        stroke={BLADE_EDGE}
        stroke-width={1.6}
      />
      <path
        d="M44 0H76C90-18 170-18 170 10S90 36 76 0"
        fill="none"
        stroke="#3c3c44"
        stroke-width={15}
      />
    </g>
  );
}

/** Open. They work where their blades cross. */
export const SCISSORS: Tool = {
  art: (
    <g>
      <Half side={-1} />
      <Half side={1} />
      <circle cx={-170} r={6} fill={BLADE_EDGE} />
    </g>
  ),
  tip: [-320, 0],
};
