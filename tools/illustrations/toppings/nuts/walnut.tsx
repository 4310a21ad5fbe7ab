import { At, stamp } from "../../kit/at";
import { mix } from "../../kit/colour";
import { linear } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { evenly, specks, type Tones } from "../shading";

const KERNEL: Tones = ["#ecc488", "#c98f4c", "#9a5e2a", "#5e3214"];

/** The folds of one lobe, each a line that winds out from the middle rib. */
const FOLDS = [
  "M-16-6C-24-6-31-12-37-9-35-15-31-16-29-19",
  "M-11-5C-9-12-20-14-16-22-13-26-9-23-6-25",
  "M3-5C-2-11 8-13 5-18 6-24 13-25 18-21",
  "M14-5C17-12 23-9 27-15 33-16 33-10 38-9",
].join("");

/** A fold is built up from its shaded foot to its lit crest. */
const COATS = [
  { width: 15, colour: KERNEL[3], lift: -4 },
  { width: 13, colour: KERNEL[2], lift: -1.5 },
  { width: 10, colour: mix(KERNEL[2], KERNEL[1], 0.6), lift: 0 },
  { width: 7, colour: KERNEL[1], lift: 1 },
  { width: 4.2, colour: mix(KERNEL[1], KERNEL[0], 0.5), lift: 1.8 },
  { width: 1.6, colour: KERNEL[0], lift: 2.5 },
];

/** Half a kernel, centred on the origin: 88 long and 62 wide. */
export const Walnut = stamp(() => (
  <g fill="none">
    <path d={dot([0, 1], 35, 25)} fill={mix(KERNEL[2], KERNEL[3], 0.5)} />
    {COATS.map(({ width, colour, lift }) => (
      <At at={[-lift * 0.4, -lift]}>
        <g stroke={colour} stroke-width={width}>
          <path d={FOLDS} transform="scale(1 0.9)" />
          <path d={FOLDS} transform="scale(0.98 -0.92)" />
        </g>
      </At>
    ))}
    <path d="M-40 1Q-24-3-12 0-24 3-40 1ZM42 1Q26-3 10 0 26 3 42 1Z" fill={KERNEL[3]} />
    <path d="M-29 0Q0-10 30 0 0 8-29 0Z" fill={linear(evenly(KERNEL[0], KERNEL[2]), 90)} />
    <path d={specks({ rx: 34, ry: 22 }, 40, 0.55)} fill={KERNEL[3]} fill-opacity={0.4} />
  </g>
));
