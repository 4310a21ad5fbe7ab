import type { VNode } from "preact";
import { darken, lighten, SHADOW } from "../kit/colour";
import { topFill } from "../kit/paint";
import { inset, pathOf, rectangular } from "../kit/surface";
import type { Support } from "./place";

const SILICONE = "#d9a878";

const footprint = rectangular(450, 400);

function Mat(): VNode {
  return (
    <g>
      <path d={pathOf(footprint)} transform="translate(2 4)" fill={SHADOW} fill-opacity={0.2} />
      <path d={pathOf(footprint)} fill={topFill(darken(SILICONE, 0.4))} />
      <path d={pathOf(inset(footprint, 34))} fill={topFill(lighten(SILICONE, 0.5))} />
    </g>
  );
}

export default {
  kind: "support",
  footprint,
  room: inset(footprint, 50),
  Under: Mat,
} satisfies Support;
