import {
  add,
  cos,
  distance,
  heading,
  type Point,
  polar,
  sample,
  scaled,
  sin,
  times,
  towards,
} from "../../../kit/maths";
import { circle, fluted, mirrored, rectangle, sidesOf } from "../../../kit/outlines";
import { wobble } from "../../../kit/paths";
import { round, scatterOn } from "../../../kit/surface";

/** The edge, clockwise, then any holes, anticlockwise. */
export type Contours = readonly [edge: Point[], ...holes: Point[][]];

export const WINDOW_RADIUS = 45;
const TOOTH = 21;

/** Dough never keeps a sharp corner. */
function blunted(corners: readonly Point[], reach: number): Point[] {
  return sidesOf(corners).flatMap(([corner, next], index) => {
    const previous = corners.at(index - 1) ?? corner;
    const near = (other: Point): Point => towards(corner, other, reach / distance(corner, other));
    return sample(5, (share) =>
      towards(towards(near(previous), corner, share), towards(corner, near(next), share), share),
    );
  });
}

/** The wavy sides that a fluted wheel leaves. */
function pinked(corners: readonly Point[]): Point[] {
  return sidesOf(corners).flatMap(([from, to]) => {
    const count = Math.round(distance(from, to) / TOOTH) * 6;
    return times(count, (index) =>
      add(
        towards(from, to, index / count),
        polar(5 * Math.abs(sin(index * 30)), heading(from, to) - 90),
      ),
    );
  });
}

const STAR = times(10, (index) => polar(index % 2 === 0 ? 122 : 60, index * 36 - 90));
const HEART = times(48, (index): Point => {
  const angle = index * 7.5;
  return [
    90 * sin(angle) ** 3 + 10 * sin(angle),
    -76 * cos(angle) + 29 * cos(2 * angle) + 10 * cos(3 * angle) + 4 * cos(4 * angle) - 12,
  ];
});
const HALF_FIR: Point[] = [
  [54, -48],
  [30, -46],
  [78, 14],
  [46, 16],
  [102, 78],
  [20, 78],
  [20, 108],
];
const FIR: Point[] = [[0, -120], ...HALF_FIR, ...mirrored(HALF_FIR)];
const MOON = [
  ...sample(30, (share) => polar(96, 48 + share * 264)),
  ...sample(18, (share) => add([42, 0], polar(62, 291 - share * 222))),
];
const LACE_HOLES = scatterOn(round(1), 38, "lace", 0.3).map(({ local }, index) =>
  circle(6 + (index % 4) * 1.7, 8)
    .map((point) => add(point, scaled(local, 88)))
    .toReversed(),
);

/** Seen from above, about 200 wide. */
export const SHAPES = {
  round: [circle(98)],
  lace: [wobble(circle(100, 36), 1.5), ...LACE_HOLES],
  fluted: [fluted(100, 16, 7)],
  window: [fluted(100, 16, 7), circle(WINDOW_RADIUS, 36).toReversed()],
  star: [blunted(STAR, 15)],
  heart: [HEART],
  fir: [blunted(FIR, 10)],
  moon: [MOON],
  diamond: [
    blunted(
      [
        [114, 0],
        [0, 90],
        [-114, 0],
        [0, -90],
      ],
      15,
    ),
  ],
  square: [rectangle(90, 90, 10)],
  oblong: [rectangle(106, 64, 8)],
  pinked: [pinked(rectangle(105, 60))],
  stick: [rectangle(120, 22, 10)],
} satisfies Record<string, Contours>;

export type ShapeName = keyof typeof SHAPES;
