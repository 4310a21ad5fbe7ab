import { stamp } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { linear } from "../kit/paint";
import { dot } from "../kit/paths";

export const COPPER = "#c9723f";
export const CAST_IRON = "#45444a";

const SHAPE =
  "M-14-44C20-40 34-17 84-15 170-14 240-28 310-27A27 27 0 0 1 310 27C240 28 170 14 84 15 34 17 20 40-14 44Z";
const IRON_FILL = linear(
  [
    [0.2, dim(CAST_IRON, 0.3)],
    [0.5, lighten(CAST_IRON, 0.22)],
    [0.8, dim(CAST_IRON, 0.3)],
  ],
  90,
);

/** Riveted to its pan at the origin, it points right. */
export const PanHandle = stamp(() => (
  <g>
    <path d={SHAPE + dot([306, 0], 17, 10)} fill-rule="evenodd" fill={IRON_FILL} />
    <path d="M50 0Q170-7 270 0 170 5 50 0" fill="#ffffff" fill-opacity={0.28} />
  </g>
));
