import { WOOD } from "../kit/boards";
import { darken } from "../kit/colour";
import { wallFill } from "../kit/paint";
import type { Tool } from "./tool";

export const SKEWER: Tool = {
  art: <path d="M-320 0-280-4.5H70V4.5H-280Z" fill={wallFill(darken(WOOD, 0.1), 90)} />,
  tip: [-318, 0],
};
