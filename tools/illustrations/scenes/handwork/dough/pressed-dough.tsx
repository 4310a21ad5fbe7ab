import type { VNode } from "preact";
import { DoughLump, type LumpShape } from "../../../forms/doughs/boule";
import type { DrawnLayer } from "../../../forms/layers";
import { CastShadow, Shadow } from "../../../kit/light";
import { blob } from "../../../kit/paths";
import { round } from "../../../kit/surface";
import { Motion, Touching } from "../hands";

const LUMPS = {
  /** Hollowed by the heel of the hand, with a wave rising ahead of it. */
  kneaded: {
    silhouette: [
      [-292, 20],
      [-276, -70],
      [-200, -140],
      [-96, -156],
      [10, -128],
      [120, -138],
      [230, -104],
      [280, -24],
      [240, 56],
      [120, 96],
      [-30, 126],
      [-200, 104],
    ],
    folds: [
      [
        [-60, -140],
        [-128, -80],
        [-130, 0],
        [-60, 66],
        [50, 84],
      ],
      [
        [-236, -60],
        [-228, 20],
        [-170, 80],
        [-90, 112],
      ],
    ],
    top: round(250, { at: [-10, -10], dome: 30 }),
  },
  /** Smeared thin along the table, away from what is left of the ball. */
  smeared: {
    silhouette: [
      [-380, 96],
      [-372, 44],
      [-290, -2],
      [-160, -44],
      [-20, -92],
      [60, -170],
      [170, -200],
      [280, -160],
      [330, -66],
      [290, 22],
      [170, 66],
      [20, 92],
      [-130, 128],
      [-220, 126],
      [-300, 134],
    ],
    folds: [
      [
        [-350, 66],
        [-260, 34],
        [-150, 2],
        [-40, -30],
      ],
      [
        [-330, 108],
        [-230, 88],
        [-110, 62],
        [30, 30],
      ],
      [
        [40, -130],
        [70, -50],
        [140, 14],
        [230, 34],
      ],
    ],
    top: round(140, { at: [180, -70], dome: 50 }),
  },
} satisfies Record<string, LumpShape>;

const PULLED: LumpShape = {
  silhouette: [
    [-250, 0],
    [-210, -90],
    [-110, -134],
    [0, -130],
    [70, -160],
    [70, -230],
    [110, -272],
    [190, -236],
    [248, -130],
    [250, -10],
    [170, 76],
    [0, 108],
    [-170, 80],
  ],
  folds: [
    [
      [84, -200],
      [84, -130],
      [40, -76],
      [-40, -56],
    ],
    [
      [136, -240],
      [164, -160],
      [150, -70],
      [100, -6],
    ],
    [
      [180, -220],
      [214, -130],
      [206, -40],
      [160, 36],
    ],
  ],
  top: round(200, { at: [-20, -20], dome: 40 }),
};

/** One side of a ball drawn up, to be folded over its middle. */
export function PulledDough({ layers }: { layers: readonly DrawnLayer[] }): VNode {
  return (
    <g>
      <Shadow at={[0, 10]} rx={235} ry={100} />
      <DoughLump lump={PULLED} layers={layers} />
      <Touching pose="hold" at={[130, -236]} turn={14} />
      <Motion from={[10, -270]} by={[-130, 120]} bow={44} />
    </g>
  );
}

type Props = { state: keyof typeof LUMPS; layers: readonly DrawnLayer[] };

/** Dough under the heel of a hand that pushes it to the left, around the origin. */
export function PressedDough({ state, layers }: Props): VNode {
  const lump = LUMPS[state];
  return (
    <g>
      <CastShadow d={blob(lump.silhouette)} height={state === "kneaded" ? 15 : 7} opacity={0.45} />
      <DoughLump lump={lump} layers={layers} />
      <Touching
        pose="flat"
        at={state === "kneaded" ? [70, -66] : [-90, -30]}
        turn={state === "kneaded" ? -14 : -40}
        scale={0.95}
      />
      <Motion from={[170, 150]} by={[-250, 42]} />
    </g>
  );
}
