import type { Point } from "../../../kit/maths";

type Pose = { at: Point; turn: number; facing: number; tilt: number; scale: number };

/** Six biscuits around a plate at [535, 470] and one that rests on them, in painting order. */
export const PLATEFUL: Pose[] = [
  { at: [420, 345], turn: -4, facing: 18, tilt: 0.6, scale: 1.25 },
  { at: [680, 350], turn: 5, facing: -14, tilt: 0.6, scale: 1.25 },
  { at: [250, 465], turn: 3, facing: -22, tilt: 0.6, scale: 1.3 },
  { at: [820, 480], turn: -3, facing: 24, tilt: 0.6, scale: 1.3 },
  { at: [395, 590], turn: 0, facing: 12, tilt: 0.58, scale: 1.3 },
  { at: [675, 595], turn: 0, facing: -18, tilt: 0.58, scale: 1.3 },
  { at: [535, 440], turn: -7, facing: 2, tilt: 0.76, scale: 1.4 },
];
