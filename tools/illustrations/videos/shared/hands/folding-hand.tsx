import type { VNode } from "preact";
import { PosedHand } from "../../../kit/hand";
import { add, pointAt } from "../../../kit/maths";
import { phase } from "../motion/timing";
import { onStrip, type Strip } from "../solids/strip";
import { lettingGo } from "./blend-poses";

type Props = {
  strip: Strip;
  end: "left" | "right";
  /** From holding the dough at 0, to out of the picture at 1. */
  away: number;
};

/** The hand that carries one end of a strip. */
export function FoldingHand({ strip, end, away }: Props): VNode | null {
  if (away === 1) return null;
  const side = end === "left" ? -1 : 1;
  const edge = onStrip(strip, pointAt(strip.spine, side * strip.spine.length), 40);
  return (
    <PosedHand
      pose={lettingGo(0.15 + 0.85 * phase(away, 0, 0.25))}
      at={add(edge, [side * 760 * away ** 2, 4 - 170 * away])}
      turn={side * 6}
      scale={0.95}
      mirror={end === "left"}
    />
  );
}
