import type { VNode } from "preact";
import { stamp } from "../../kit/at";
import { mix } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { ORIGIN, type Point } from "../../kit/maths";
import { linear } from "../../kit/paint";
import { dot, taper } from "../../kit/paths";
import { evenly, specks, type Tones } from "../../kit/shading";

const KERNEL: Tones = ["#f0cb92", "#cf9552", "#a0622c", "#633414"];

/** One of the two lobes, above the middle rib. The other is its reflection. */
const LOBE =
  "M-24-2C-34-3-45-3-45-11-45-18-37-19-33-23-28-30-18-31-13-28-6-33 10-33 17-27 26-28 32-23 35-18 42-15 47-9 42-5 37-2 30-3 24-2Z";
const FURROWS: Point[][] = [
  [
    [-34, -22],
    [-29, -17],
    [-33, -12],
    [-27, -9],
  ],
  [
    [-13, -28],
    [-13, -22],
    [-21, -19],
    [-18, -12],
    [-8, -12],
  ],
  [
    [-4, -22],
    [3, -24],
    [5, -17],
    [-1, -14],
    [5, -10],
  ],
  [
    [17, -27],
    [14, -20],
    [20, -15],
    [28, -16],
    [33, -10],
  ],
];
const CRESTS: Point[] = [
  [-38, -11],
  [-23, -24],
  [-9, -17],
  [-2, -27],
  [10, -23],
  [25, -21],
  [38, -9],
  [-24, -12],
  [14, -11],
  [-10, -7],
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
        <Glow at={at} rx={9} ry={5} turn={at[0]} colour={KERNEL[0]} opacity={0.85} />
      ))}
      <path d={furrows(7.5)} fill={KERNEL[2]} fill-opacity={0.5} />
      <path d={furrows(2.2)} fill={KERNEL[3]} fill-opacity={0.6} />
    </g>
  );
}

/** Half a kernel, centred on the origin: 88 long and 62 wide. */
export const Walnut = stamp(() => (
  <g>
    <path
      d={LOBE}
      transform="translate(1 3)scale(-0.97 -1)"
      fill={mix(KERNEL[2], KERNEL[3], 0.6)}
    />
    <path d={dot(ORIGIN, 31, 14)} fill={mix(KERNEL[2], KERNEL[3], 0.7)} />
    <g transform="translate(0 0.6)scale(0.97 0.96)">
      <Lobe />
    </g>
    <g transform="translate(0 -0.6)scale(-0.97 -1)">
      <Lobe />
    </g>
    <path
      d="M-17 0Q-6-8 4-5 12-4 19 0 8 7-2 5-10 5-17 0Z"
      fill={linear(evenly(KERNEL[0], KERNEL[1], KERNEL[2]), 90)}
    />
    <path d={specks({ rx: 34, ry: 22 }, 40, 0.5)} fill={KERNEL[3]} fill-opacity={0.35} />
  </g>
));
