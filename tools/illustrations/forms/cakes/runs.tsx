import type { VNode } from "preact";
import { darken, LIGHT, SHADOW } from "../../kit/colour";
import { add, along, distance, lerp, type Point, sample, times } from "../../kit/maths";
import { shifted } from "../../kit/outlines";
import { linear, lit } from "../../kit/paint";
import { patch, taper } from "../../kit/paths";
import { seeded } from "../../kit/random";

type RunsProps = { edge: readonly Point[]; colour: string; reach: number };

const RUN_WIDTH = 54;

/** Glaze running down from an edge of the picture, given from left to right. */
export function Runs({ edge, colour, reach }: RunsProps): VNode {
  const random = seeded(colour);
  const count = Math.max(4, Math.round(distance(along(edge, 0), along(edge, 1)) / RUN_WIDTH));
  const below = (position: number, drop: number): Point =>
    add(along(edge, position / count), [0, drop]);
  const drops = times(count, (index) => reach * random.between(0.3, index % 2 ? 1 : 0.55));
  const hem = drops.flatMap((drop, index) => [
    below(index + 0.12, reach * 0.2),
    below(index + 0.32, drop),
    below(index + 0.62, drop),
    below(index + 0.82, reach * 0.22),
  ]);
  const shape = patch([below(0, 0), ...hem, below(count, 0)], shifted(edge, [0, -4]).toReversed());
  const shines = drops.map((drop, index) =>
    taper(
      sample(3, (share) => below(index + 0.38, lerp(0.25, 0.95, share) * drop)),
      3,
    ),
  );
  return (
    <g>
      <path d={shape} transform="translate(1 3)" fill={SHADOW} fill-opacity={0.22} />
      <path
        d={shape}
        fill={linear([
          [0, lit(colour, 0.15)],
          [0.6, colour],
          [1, darken(colour, 0.12)],
        ])}
      />
      <path d={shines.join("")} fill={LIGHT} fill-opacity={0.4} />
    </g>
  );
}
