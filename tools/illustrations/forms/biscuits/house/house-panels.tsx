import { stamp } from "../../../kit/at";
import {
  add,
  cos,
  lerp,
  type Point,
  polar,
  sample,
  scaled,
  sin,
  times,
  towards,
} from "../../../kit/maths";
import { rectangle, shifted, sidesOf } from "../../../kit/outlines";
import { Threads } from "../../../toppings/finishes/lines";
import { COLOURS } from "../../../vocabulary/colours";
import { type Contours, SHAPES } from "../cut/cutter-shapes";

// Each panel is drawn face on, around its own middle.

export const GABLE = { halfWidth: 196, halfHeight: 238 };
export const WALL = { halfWidth: 224, halfHeight: 126 };
export const ROOF = { halfWidth: 262, halfHeight: 168 };

const EAVES = GABLE.halfHeight - 2 * WALL.halfHeight;
const TILES = { rows: 4, across: 7, drop: 50, spacing: 70 };

function doorway(radius: number): Point[] {
  const sill = GABLE.halfHeight - 6;
  const jamb = (x: number): Point[] => sample(4, (share) => [x, lerp(sill, 140, share)]);
  return [
    ...jamb(-radius),
    ...sample(9, (share) => add([0, 115], polar(radius, 180 + share * 180))),
    ...jamb(radius).toReversed(),
  ];
}

const WINDOW_CENTRE: Point = [0, 16];
const WINDOW = shifted(rectangle(54, 54), WINDOW_CENTRE);
const DOORWAY = doorway(50);
const GLAZING_BARS = [0, 90].map((angle) =>
  shifted([polar(-54, angle), polar(54, angle)], WINDOW_CENTRE),
);
const GABLE_EDGE: Point[] = [
  [0, -GABLE.halfHeight],
  [GABLE.halfWidth, EAVES],
  [GABLE.halfWidth, GABLE.halfHeight],
  [-GABLE.halfWidth, GABLE.halfHeight],
  [-GABLE.halfWidth, EAVES],
];

function heart(at: Point, scale: number): Point[] {
  const [edge] = SHAPES.heart;
  return [...edge, ...edge.slice(0, 1)].map((point) => add(at, scaled(point, scale)));
}

const SCALLOPS = times(TILES.rows, (row) => {
  const width = (2 * ROOF.halfWidth - 24) / TILES.across;
  const count = TILES.across - (row % 2);
  return times(count, (index) =>
    sample(
      7,
      (share): Point => [
        (index - (count - 1) / 2 - cos(share * 180) / 2) * width,
        34 - ROOF.halfHeight + row * TILES.spacing + TILES.drop * sin(share * 180),
      ],
    ),
  );
}).flat();

type Panel = { contours: Contours; threads: Point[][]; pearls: Point[] };

export const PANELS = {
  back: { contours: [GABLE_EDGE], threads: [], pearls: [] },
  door: { contours: [DOORWAY], threads: [heart([0, 122], 0.2)], pearls: [[28, 170]] },
  gable: {
    contours: [GABLE_EDGE, DOORWAY.toReversed()],
    threads: [doorway(56), heart([0, -56], 0.5), heart([-134, 120], 0.24), heart([134, 120], 0.24)],
    pearls: [
      ...doorway(78),
      ...sample(11, (share) => towards([-160, EAVES + 24], [160, EAVES + 24], share)),
    ],
  },
  wall: {
    contours: [rectangle(WALL.halfWidth, WALL.halfHeight), WINDOW.toReversed()],
    threads: [...sidesOf(WINDOW), heart([-136, 20], 0.3), heart([136, 20], 0.3), ...GLAZING_BARS],
    pearls: [],
  },
  roof: { contours: [rectangle(ROOF.halfWidth, ROOF.halfHeight)], threads: SCALLOPS, pearls: [] },
} satisfies Record<string, Panel>;

export type PanelName = keyof typeof PANELS;

export const PanelPiping = stamp(({ panel }: { panel: PanelName }) => {
  const { threads, pearls }: Panel = PANELS[panel];
  return (
    <g>
      <Threads lines={threads} colour={COLOURS.blanc} width={8} />
      <Threads
        lines={pearls.map((at) => [at, add(at, [0.5, 0])])}
        colour={COLOURS.blanc}
        width={13}
      />
    </g>
  );
});
