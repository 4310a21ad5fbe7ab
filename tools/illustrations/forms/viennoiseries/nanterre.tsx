import type { VNode } from "preact";
import { backToFront, times } from "../../kit/maths";
import { type BakeProps, isRaw } from "./bake";
import { Bun } from "./bun";
import { onLoaf, TIN_HEIGHT } from "./loaf-tin";
import { PAIRS, SPACING, tinLoafOf } from "./tin-loaf";

export function Balls({ bake }: BakeProps): VNode {
  const [radius, level] = isRaw(bake) ? [88, TIN_HEIGHT - 28] : [112, TIN_HEIGHT + 20];
  const balls = times(PAIRS * 2, (index) => {
    const side = index % 2 ? 1 : -1;
    const along = (Math.floor(index / 2) - (PAIRS - 1) / 2) * SPACING;
    return { at: onLoaf([along + side * 8, side * 72], level) };
  });
  return (
    <g>
      {backToFront(balls).map(({ at }) => (
        <Bun at={at} radius={radius} height={radius * 0.86} bake={bake} />
      ))}
    </g>
  );
}

export default tinLoafOf(Balls);
