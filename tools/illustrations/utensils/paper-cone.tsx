import type { VNode } from "preact";
import { At, stamp } from "../kit/at";
import { darken, mix } from "../kit/colour";
import { Hand } from "../kit/hand";
import type { Point } from "../kit/maths";
import { linear, wallFill } from "../kit/paint";

const PAPER = "#efe2c8";
const CONE = "M-2 0H2L44-176 20-204H-26L-44-180Z";
const HELD_AT = 168;

/** Upright and folded shut, with its point on the origin. What it holds shows through. */
export const PaperCone = stamp(({ colour }: { colour: string }) => (
  <g>
    <path d={CONE} fill={wallFill(PAPER)} stroke={darken(PAPER, 0.25)} stroke-width={2.5} />
    <path
      d={CONE}
      fill={linear(
        [
          [0.15, colour, 0],
          [0.35, colour, 0.4],
          [1, colour, 0.8],
        ],
        90,
      )}
    />
    <path
      d="M-40-164Q-4-130 22-88M-22-88Q-4-66 10-40"
      fill="none"
      stroke={darken(mix(PAPER, colour, 0.4), 0.25)}
      stroke-opacity={0.6}
      stroke-width={1.6}
    />
    <path d="M-44-180-26-204H20L44-176 0-166Z" fill={darken(PAPER, 0.08)} />
  </g>
));

/** A right hand holding the cone like a pen, with its point on `on`. */
export function Writing({ on, colour }: { on: Point; colour: string }): VNode {
  return (
    <At at={on} turn={24} scale={0.88}>
      <Hand pose="pinch" at={[0, -HELD_AT]} turn={-8}>
        <At turn={8}>
          <PaperCone at={[0, HELD_AT]} colour={colour} />
        </At>
      </Hand>
    </At>
  );
}
