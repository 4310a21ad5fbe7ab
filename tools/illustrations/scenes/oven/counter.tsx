import type { VNode } from "preact";
import { lighten, mix, SHADOW } from "../../kit/colour";
import { linear } from "../../kit/paint";
import { WIDTH } from "../../kit/svg";

const THICKNESS = 28;

/** The edge of the worktop that the oven is built under. */
export function Counter({ colour, bottom }: { colour: string; bottom: number }): VNode {
  return (
    <g>
      <rect
        y={bottom}
        width={WIDTH}
        height={26}
        fill={linear(
          [
            [0, SHADOW, 0.4],
            [1, SHADOW, 0],
          ],
          90,
        )}
      />
      <rect width={WIDTH} height={bottom} fill={mix(colour, SHADOW, 0.14)} />
      <rect width={WIDTH} height={bottom - THICKNESS + 3} fill={lighten(colour, 0.7)} />
      <rect
        width={WIDTH}
        height={bottom - THICKNESS}
        fill={linear([
          [0, lighten(colour, 0.5)],
          [1, colour],
        ])}
      />
    </g>
  );
}
