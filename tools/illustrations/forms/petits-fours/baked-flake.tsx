import type { VNode } from "preact";
import { browning } from "../../kit/colour";
import { radial } from "../../kit/paint";

export const FLAKE = "M-22 0C-22-10-10-13-2-12 8-11 18-6 24 0 18 6 8 11-2 12-10 13-22 10-22 0Z";

/** An almond flake sunk in its batter, from above. */
export function BakedFlake({ heat }: { heat: number }): VNode {
  return (
    <g>
      <path d={FLAKE} fill="none" stroke={browning(0.66)} stroke-opacity={0.25} stroke-width={5} />
      <path
        d={FLAKE}
        fill={radial([
          [0.3, browning(heat * 0.3)],
          [1, browning(heat)],
        ])}
        stroke={browning(heat + 0.36)}
      />
    </g>
  );
}
