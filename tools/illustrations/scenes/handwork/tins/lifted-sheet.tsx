import type { VNode } from "preact";
import { lighten, mix, SHADOW } from "../../../kit/colour";
import { Hand } from "../../../kit/hand";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add, lerp, pointAt, sample, sin } from "../../../kit/maths";
import { linear } from "../../../kit/paint";
import { line, patch } from "../../../kit/paths";
import type { Surface } from "../../../kit/surface";
import { pointOn } from "../../../kit/surface";

type Props = {
  over: Surface;
  colour: string;
  opacity: number;
  /** How much of it lies flat, from 0 to 1. */
  laid: number;
};

/** A sheet of paper or film lying on the left of a surface, its right end raised by a hand. */
export function LiftedSheet({ over, colour, opacity, laid }: Props): VNode {
  const hinge = lerp(-1, 1, laid);
  const free = (1 - hinge) * 0.62;
  const edge = (v: number): Point[] =>
    sample(9, (share) =>
      add(pointOn(over, [hinge + free * sin(share * 90), v]), [
        0,
        -free * over.halfWidth * (0.75 + v * 0.25) * share ** 2,
      ]),
    );
  const sheet = patch(
    [pointOn(over, [-1, 1]), pointOn(over, [-1, -1])],
    edge(-1),
    edge(1).toReversed(),
  );
  const sheen = linear([
    [0, lighten(colour, 0.4)],
    [0.66, colour],
    [0.84, lighten(colour, 0.7)],
    [0.95, colour],
    [1, mix(colour, SHADOW, 0.16)],
  ]);
  return (
    <g>
      <Glow
        at={pointOn(over, [hinge + free * 0.8, 0.3])}
        rx={over.halfWidth * free}
        ry={over.halfDepth * 0.42}
        colour={SHADOW}
        opacity={0.4}
      />
      <path d={sheet} fill={sheen} fill-opacity={opacity} />
      <path
        d={line([pointOn(over, [-1, 1]), ...edge(1)])}
        fill="none"
        stroke={SHADOW}
        stroke-opacity={0.2}
        stroke-width={2}
      />
      <Hand pose="pinch" at={add(pointAt(edge(0.6), 9), [-6, 4])} turn={16} scale={0.9} />
    </g>
  );
}
