import { WOOD } from "../kit/boards";
import { wallFill } from "../kit/paint";
import type { Tool } from "./tool";

export const GRAPHITE = "#55545a";

export const PENCIL: Tool = {
  art: (
    <g>
      <path d="M-250 0-204-11V11Z" fill={wallFill(WOOD, 90)} />
      <path d="M-252 0-234-4V4Z" fill={GRAPHITE} />
      <rect x={-205} y={-11} width={290} height={22} fill={wallFill("#d9a53a", 90)} />
    </g>
  ),
  tip: [-250, 0],
};
