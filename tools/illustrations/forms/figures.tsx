import type { VNode } from "preact";
import type { Figure } from "../figure";
import { ORIGIN } from "../kit/maths";
import { pointOn, raised, round, type Surface } from "../kit/surface";
import { type DrawnLayer, Toppings, toppingHeight } from "./layers";

/** The landmarks of a drawing whose top is level. */
export function levelFigure(art: VNode, footprint: Surface, height: number): Figure {
  const top = raised(footprint, height);
  return { art, footprint, height, top, workPoint: top.at };
}

/** One small, round thing on the origin, as a batch needs it. */
export function roundPiece(art: VNode, radius: number, height: number): Figure {
  const top = round(radius * 0.8, { at: [0, -height] });
  return { art, footprint: round(radius), height, top, workPoint: [radius * 0.2, -height / 2] };
}

type Piece = { body: VNode; footprint: Surface; height: number; top: Surface };

/** One of a batch, with the toppings among its layers. */
export function toppedPiece(
  { body, footprint, height, top }: Piece,
  layers: readonly DrawnLayer[],
  variant: number,
): Figure {
  const art = (
    <g>
      {body}
      <Toppings layers={layers} surface={top} variant={variant} />
    </g>
  );
  return {
    art,
    footprint,
    height: height + toppingHeight(layers),
    top,
    workPoint: pointOn(top, ORIGIN),
  };
}
