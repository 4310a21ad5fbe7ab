import type { VNode } from "preact";
import { Cigarette } from "../../../forms/petits-fours/cigarettes";
import { Wafer } from "../../../forms/petits-fours/disques-fins";
import { At } from "../../../kit/at";
import { darken, lighten } from "../../../kit/colour";
import { clip, linear } from "../../../kit/paint";
import { Shadowed } from "../../../kit/shadowed";
import { LINEN } from "../../../kit/table";
import { WOODEN_SPATULA } from "../../../utensils/stirrers";
import type { SceneProps } from "../../scene";
import { Motion, Touching } from "../hands";

const NOT_YET_ROLLED = "M-260 0H260V200H-260Z";
const TOWEL = "M20-170Q120-196 226-168L206-44Q214-14 200 2 130 14 56 0 40-14 44-44Z";
const TOWEL_STRIPES = "M36-180 60-44Q56-14 72 10M210-180 190-44Q198-14 184 10";

/** Folded small, between the fingers and the hot wafer. */
function Towel({ thread }: { thread: string }): VNode {
  const overTheRoll = linear(
    [
      [0, LINEN],
      [0.66, darken(LINEN, 0.08)],
      [0.82, lighten(LINEN, 0.8)],
      [1, darken(LINEN, 0.1)],
    ],
    90,
  );
  return (
    <Shadowed>
      <path d={TOWEL} fill={overTheRoll} />
      <path
        d={TOWEL_STRIPES}
        clip-path={clip(TOWEL)}
        fill="none"
        stroke={thread}
        stroke-width={7}
      />
    </Shadowed>
  );
}

/** A hot wafer, half wound round the handle of a wooden spatula. */
export function Curling({ palette }: SceneProps): VNode {
  return (
    <At at={[690, 430]} turn={-8} scale={1.15}>
      <Shadowed>
        <g clip-path={clip(NOT_YET_ROLLED)}>
          <Wafer at={[0, 46]} scale={2.2} />
        </g>
      </Shadowed>
      <Shadowed>
        <g transform="translate(130)scale(1.7 1.15)">{WOODEN_SPATULA.art}</g>
      </Shadowed>
      <g transform="scale(1.65 2)">
        <Cigarette />
      </g>
      <Towel thread={palette.thread} />
      <Touching pose="flat" at={[136, -126]} turn={108} scale={0.72} mirror />
      <Motion from={[-90, -120]} by={[-6, 210]} />
    </At>
  );
}
