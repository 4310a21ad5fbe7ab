import type { VNode } from "preact";
import { SHADOW } from "../../kit/colour";
import { Cord } from "../../kit/cord";
import { lerp, type Point, sample } from "../../kit/maths";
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
      <Cord d={path} width={width} colour={colour} shade={0.22} />
    </g>
  );
}
