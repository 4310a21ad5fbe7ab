import type { VNode } from "preact";
import { darken, lighten, SHADOW } from "../kit/colour";
import { topFill } from "../kit/paint";
import { inset, pathOf, type Surface } from "../kit/surface";

export const SILICONE = "#d9a878";

export function SiliconeMat({ over }: { over: Surface }): VNode {
  return (
    <g>
      <path d={pathOf(over)} transform="translate(2 4)" fill={SHADOW} fill-opacity={0.2} />
      <path d={pathOf(over)} fill={topFill(darken(SILICONE, 0.4))} />
      <path d={pathOf(inset(over, 34))} fill={topFill(lighten(SILICONE, 0.82))} />
    </g>
  );
}
