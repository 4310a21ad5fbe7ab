import { cos, lerp, type Point, sample, sin, times } from "../kit/maths";
import { circle, fluted, rectangle, turned } from "../kit/outlines";
import { STEEL } from "../kit/paint";
import { GILT_TIN, NON_STICK, POLYCARBONATE, TINPLATE } from "../kit/tin-colours";
import { COPPER } from "./pan-handle";

export type TinShape = {
  /** The opening, from above. */
  outline: Point[];
  depth: number;
  /** The size of the floor, for an opening of 1. */
  floor: number;
  colour: string;
  /** The radius of its chimney. */
  chimney?: number;
  /** Path data for the grooves in its floor. */
  ribs?: string;
  /** Where each one is, if there are several. */
  spots?: Point[];
  /** Whether they are hollows in one plate. */
  isPlate?: boolean;
};

function grid(columns: number, rows: number): Point[] {
  return times(columns * rows, (index) => [
    (((index % columns) + 0.5) / columns - 0.5) * 760,
    ((Math.floor(index / columns) + 0.5) / rows - 0.5) * 700,
  ]);
}

function egg(halfWidth: number, halfLength: number, ribs = 0): Point[] {
  return times(72, (index) => {
    const angle = index * 5;
    const rib = 1 + 0.035 * cos(angle * ribs);
    return [halfWidth * rib * cos(angle) * (1 + 0.22 * sin(angle)), halfLength * rib * sin(angle)];
  });
}

const SHELL_RIBS = sample(
  7,
  (share) => `M-84 -6Q0 ${lerp(-40, 30, share)} 96 ${lerp(-50, 34, share)}`,
).join("");

const FIVE: Point[] = [
  [-265, -190],
  [0, -220],
  [265, -190],
  [-140, 170],
  [140, 170],
];

/** By utensil id. */
export const TIN_SHAPES = {
  "moule-a-manque": { outline: circle(330), depth: 125, floor: 0.92, colour: TINPLATE },
  "moule-a-tarte": { outline: fluted(360, 30, 12), depth: 66, floor: 0.92, colour: TINPLATE },
  "moule-a-cake": {
    outline: turned(rectangle(370, 180, 20), -16),
    depth: 150,
    floor: 0.88,
    colour: TINPLATE,
  },
  "moule-a-savarin": {
    outline: circle(330),
    depth: 110,
    floor: 0.86,
    colour: TINPLATE,
    chimney: 120,
  },
  "moules-a-brioche": {
    outline: fluted(125, 10, 14),
    depth: 74,
    floor: 0.55,
    colour: TINPLATE,
    spots: FIVE,
  },
  "moules-a-canneles": {
    outline: fluted(100, 12, 12),
    depth: 130,
    floor: 0.84,
    colour: COPPER,
    spots: FIVE,
  },
  ramequins: { outline: circle(120), depth: 96, floor: 0.94, colour: "#e6e0d4", spots: FIVE },
  "moule-a-muffins": {
    outline: circle(100),
    depth: 56,
    floor: 0.74,
    colour: NON_STICK,
    spots: grid(3, 3),
    isPlate: true,
  },
  "moule-a-mini-muffins": {
    outline: circle(64),
    depth: 36,
    floor: 0.74,
    colour: NON_STICK,
    spots: grid(5, 4),
    isPlate: true,
  },
  "moule-a-financiers": {
    outline: rectangle(104, 62, 8),
    depth: 22,
    floor: 0.88,
    colour: NON_STICK,
    spots: grid(3, 4),
    isPlate: true,
  },
  "moule-a-madeleines": {
    outline: turned(egg(84, 108, 18), -90),
    depth: 14,
    floor: 0.86,
    colour: GILT_TIN,
    ribs: SHELL_RIBS,
    spots: grid(3, 3),
    isPlate: true,
  },
  "moule-a-chocolats": {
    outline: circle(54),
    depth: 24,
    floor: 0.5,
    colour: POLYCARBONATE,
    spots: grid(5, 4),
    isPlate: true,
  },
  "moule-a-oeufs": {
    outline: turned(egg(125, 165), -90),
    depth: 26,
    floor: 0.8,
    colour: POLYCARBONATE,
    spots: grid(2, 2),
    isPlate: true,
  },
} satisfies Record<string, TinShape>;

/** They have no floor, so they stand on a lined tray. */
export const RING_SHAPES = {
  "cercle-a-tarte": { outline: circle(330), depth: 60, floor: 1, colour: STEEL },
  "cercle-a-entremets": { outline: circle(310), depth: 130, floor: 1, colour: STEEL },
  "cercles-a-tartelettes": {
    outline: circle(118),
    depth: 46,
    floor: 1,
    colour: STEEL,
    spots: FIVE,
  },
  "cadre-a-patisserie": {
    outline: turned(rectangle(300, 280, 4), -12),
    depth: 84,
    floor: 1,
    colour: STEEL,
  },
} satisfies Record<string, TinShape>;
