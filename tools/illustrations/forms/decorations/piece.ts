import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { round } from "../../kit/surface";

/** One small, round thing on the origin, as a batch needs it. */
export function roundPiece(art: VNode, radius: number, height: number): Figure {
  const top = round(radius * 0.8, { at: [0, -height] });
  return { art, footprint: round(radius), height, top, workPoint: [radius * 0.2, -height / 2] };
}
