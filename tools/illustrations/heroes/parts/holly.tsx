import { At, stamp } from "../../kit/at";
import { dim, LIGHT, lighten, SHADOW } from "../../kit/colour";
import { Glow } from "../../kit/light";
import type { Point } from "../../kit/maths";
import { ballFill, linear } from "../../kit/paint";
import { dot } from "../../kit/paths";

const GREEN = "#3f7248";
const LEAF =
  "M0 0Q20-4 24-26 46-12 60-36 78-14 100-28 104-6 132 0 104 6 100 28 78 14 60 36 46 12 24 26 20 4 0 0Z";
const BERRIES: Point[] = [
  [2, -14],
  [-15, 4],
  [14, 7],
];

/** Three leaves and their berries around the origin, 250 wide. */
export const Holly = stamp(() => (
  <g>
    {[-52, 12, 186].map((turn) => (
      <g transform={`scale(1 0.8)rotate(${turn})`}>
        <Glow at={[64, 0]} rx={84} ry={50} colour={SHADOW} opacity={0.4} />
        <path
          d={LEAF}
          fill={linear(
            [
              [0, lighten(GREEN, 0.34)],
              [0.48, GREEN],
              [0.52, dim(GREEN, 0.4)],
              [1, GREEN],
            ],
            90,
          )}
        />
        <path d="M4 0H118" stroke={lighten(GREEN, 0.5)} stroke-width={2} />
      </g>
    ))}
    {BERRIES.map((at) => (
      <At at={at}>
        <circle r={15} fill={ballFill("#c9222a")} />
        <path d={dot([-5, -6], 3.6, 2.6)} fill={LIGHT} />
      </At>
    ))}
  </g>
));
