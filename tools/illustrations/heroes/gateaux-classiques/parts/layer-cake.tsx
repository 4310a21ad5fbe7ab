import type { ComponentChildren, VNode } from "preact";
import { At } from "../../../kit/at";
import { CastShadow } from "../../../kit/light";
import { polar } from "../../../kit/maths";
import { sector } from "../../../kit/outlines";
import { clip } from "../../../kit/paint";
import { polygon } from "../../../kit/paths";
import { type Band, heightOf, Prism } from "../../../kit/prism";
import { projectAll } from "../../../kit/projection";
import { type Wall, wallsOf } from "../../../kit/walls";

type LayerCakeProps = {
  radius: number;
  bands: readonly Band[];
  /** The angles between which the cake is still there. */
  kept?: typeof KEPT;
  /** A glaze or a cream that hides the layers on the outside. */
  mask?: string;
  onCut?: (wall: Wall) => ComponentChildren;
  /** May stand out from the round wall. */
  onSide?: (wall: Wall) => ComponentChildren;
  /** Painted flat on the top, from its centre, and cut with it. */
  finish?: VNode;
};

export const KEPT = { from: 114, to: 396 };

const MASK_THICKNESS = 10;

/** The part of a wall between two heights, as path data. */
export function beltOf({ points }: Pick<Wall, "points">, from: number, to: number): string {
  return polygon([...projectAll(points, from), ...projectAll(points, to).toReversed()]);
}

/** A round entremets on the origin, with its shadow and a wedge gone. */
export function LayerCake({
  radius,
  bands,
  kept = KEPT,
  mask,
  onCut,
  onSide,
  finish,
}: LayerCakeProps): VNode {
  const outline = sector(radius, kept.from, kept.to);
  const height = heightOf(bands);
  const maskEdges = [kept.from, kept.to].map((angle) =>
    beltOf({ points: [polar(radius - MASK_THICKNESS, angle), polar(radius, angle)] }, 0, height),
  );
  const decorate = (wall: Wall): VNode => (
    <g>
      {wall.isFlat && onCut?.(wall)}
      {mask && <path d={wall.isFlat ? maskEdges.join("") : beltOf(wall, -1, height)} fill={mask} />}
    </g>
  );
  return (
    <g>
      <CastShadow d={polygon(projectAll(outline))} height={18} opacity={0.45} />
      <Prism outline={outline} bands={bands} waver={1.5} decorate={decorate} />
      {wallsOf(outline).map((wall) => !wall.isFlat && onSide?.(wall))}
      <g clip-path={clip(polygon(projectAll(outline, height)))}>
        <At at={[0, -height]}>{finish}</At>
      </g>
    </g>
  );
}
