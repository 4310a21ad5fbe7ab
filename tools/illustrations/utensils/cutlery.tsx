import type { VNode } from "preact";
import { Flat } from "../kit/at";
import { darken, lighten, SHADOW } from "../kit/colour";
import { add, type Point } from "../kit/maths";
import { linear, radial } from "../kit/paint";

const BRASS = "#cfae6c";
const HANDLE = "C-40-6 60-9 150-17 186-20 186 20 150 17 60 9-40 6-70 7";

const SHAPES = {
  fork: `M-70-7${HANDLE}C-88 8-92 31-122 31L-200 26V21L-134 19V13L-203 10V5L-134 3V-3L-203-5V-10L-134-13V-19L-200-21V-26L-122-31C-92-31-88-8-70-7Z`,
  spoon: `M-70-7${HANDLE}C-90 8-98 42-140 42-180 42-202 20-202 0S-180-42-140-42C-98-42-90-8-70-7Z`,
};

const SHINE = linear([
  [0, lighten(BRASS, 0.5)],
  [0.2, BRASS],
  [0.32, lighten(BRASS, 0.7)],
  [0.5, darken(BRASS, 0.08)],
  [0.85, lighten(BRASS, 0.55)],
  [1, BRASS],
]);
const HOLLOW = radial(
  [
    [0, lighten(BRASS, 0.8)],
    [0.5, BRASS],
    [1, darken(BRASS, 0.3)],
  ],
  [0.6, 0.65],
  0.7,
);

type Props = { kind: keyof typeof SHAPES; at: Point; turn: number };

/** A dessert fork or spoon lying on the table. Unturned, it points left. */
export function Cutlery({ kind, at, turn }: Props): VNode {
  const shape = SHAPES[kind];
  return (
    <g>
      <Flat at={add(at, [6, 10])} turn={turn}>
        <path
          d={shape}
          fill={SHADOW}
          fill-opacity={0.16}
          stroke={SHADOW}
          stroke-opacity={0.06}
          stroke-width={9}
        />
      </Flat>
      <Flat at={add(at, [0, 3])} turn={turn}>
        <path d={shape} fill={darken(BRASS, 0.35)} />
      </Flat>
      <Flat at={at} turn={turn}>
        <path d={shape} fill={SHINE} />
        {kind === "spoon" && <ellipse cx={-145} rx={51} ry={36} fill={HOLLOW} />}
      </Flat>
    </g>
  );
}
