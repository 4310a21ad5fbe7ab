import type { VNode } from "preact";
import { darken } from "./colour";
import { clamp, lerp, sample, scaled } from "./maths";
import { lit } from "./paint";
import { xy } from "./paths";

type CordProps = {
  d: string;
  width: number;
  colour: string;
  shade?: number;
  cap?: "round" | "butt";
};

/** A round rope along a line, as a plain nozzle leaves it: ever thinner strokes climb to the light. */
export function Cord({ d, width, colour, shade = 0.26, cap = "round" }: CordProps): VNode {
  return (
    <g fill="none" stroke-linecap={cap}>
      {sample(clamp(Math.round(width / 5), 3, 26), (share) => (
        <path
          d={d}
          transform={`translate(${xy(scaled([-0.12, -0.2], width * share))})`}
          stroke={
            share < 0.5 ? darken(colour, shade * (1 - share * 2)) : lit(colour, (share - 0.5) * 0.6)
          }
          stroke-width={width * lerp(1, 0.16, share ** 1.3)}
        />
      ))}
    </g>
  );
}
