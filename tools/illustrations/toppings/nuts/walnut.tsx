import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { mix } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { ORIGIN, type Point } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { evenly, specks, type Tones } from "../shading";

const KERNEL: Tones = ["#f0cb92", "#cf9552", "#a0622c", "#633414"];

/** One of the two lobes, above the middle rib. The other is its reflection. */
const LOBE =
  "M-30-2C-38-1-46-5-44-12-43-17-38-17-35-18-35-26-27-29-20-26-16-33-6-33-1-29 5-33 15-32 18-26 26-28 33-23 33-18 41-17 46-10 43-5 40-1 33-3 28-2Z";
const FURROWS: Point[][] = [
  [
    [-35, -18],
    [-29, -15],
    [-27, -9],
    [-19, -8],
  ],
  [
    [-20, -26],
    [-16, -22],
    [-18, -16],
    [-11, -12],
  ],
  [
    [-1, -29],
    [-3, -23],
    [2, -18],
    [-1, -10],
  ],
  [
    [18, -26],
    [13, -21],
    [15, -15],
    [9, -9],
  ],
  [
    [33, -18],
    [27, -16],
    [26, -10],
    [19, -8],
  ],
];
const CRESTS: Point[] = [
  [-37, -10],
  [-25, -20],
  [-10, -24],
  [8, -24],
  [23, -20],
  [35, -9],
  [-7, -14],
  [7, -14],
];

function Lobe(): VNode {
  const furrows = (width: number): string =>
    FURROWS.map((furrow) => taper(furrow, width, width / 3)).join("");
  return (
    <g>
      <path
        d={LOBE}
        fill={linear(evenly(KERNEL[2], KERNEL[1], KERNEL[1], KERNEL[1], KERNEL[2]), 90)}
      />
      {CRESTS.map((at) => (
        <Glow at={at} rx={6.5} ry={9} turn={at[0] * 1.4} colour={KERNEL[0]} opacity={0.85} />
      ))}
      <path d={furrows(6)} fill={KERNEL[2]} fill-opacity={0.5} />
      <path d={furrows(2.2)} fill={KERNEL[3]} fill-opacity={0.85} />
    </g>
  );
}

/** Half a kernel, centred on the origin: 88 long and 62 wide. */
export const Walnut = stamp(() => (
  <g>
    <path d={LOBE} transform="translate(1 2)scale(-1 -1)" fill={mix(KERNEL[2], KERNEL[3], 0.6)} />
    <path d={dot(ORIGIN, 35, 14)} fill={KERNEL[3]} />
    <g transform="scale(1 0.86)">
      <Lobe />
    </g>
    <g transform="scale(-1 -0.9)">
      <Lobe />
    </g>
    <path
      d="M-26 0Q0-11 28 0 0 9-26 0Z"
      fill={linear(evenly(KERNEL[0], KERNEL[1], KERNEL[2]), 90)}
    />
    <path d={specks({ rx: 34, ry: 22 }, 40, 0.5)} fill={KERNEL[3]} fill-opacity={0.35} />
  </g>
));
