import type { VNode } from "preact";
import { darken, SHADOW } from "../../kit/colour";
import { lerp, type Point, sample } from "../../kit/maths";
import { lit } from "../../kit/paint";
import { curve, xy } from "../../kit/paths";

type Props = { spine: readonly Point[]; width: number; colour: string };

/** A round cord of dough or cream along a line of the picture, with its shadow. */
export function DoughRope({ spine, width, colour }: Props): VNode {
  const path = curve(spine);
  return (
    <g fill="none">
      {sample(4, (share) => (
        <path
          d={path}
          transform={`translate(${xy([width * 0.1, width * 0.17])})`}
          stroke={SHADOW}
          stroke-opacity={0.07}
          stroke-width={width * lerp(0.8, 1.2, share)}
        />
      ))}
      {sample(12, (share) => (
        <path
          d={path}
          transform={`translate(${xy([-share * width * 0.06, -share * width * 0.2])})`}
          stroke={darken(lit(colour, 0.4 * share ** 2), 0.24 * (1 - share) ** 1.6)}
          stroke-width={width * lerp(1, 0.14, share)}
        />
      ))}
    </g>
  );
}
