import type { ComponentChildren, VNode } from "preact";
import type { Figure } from "../../figure";
import { SHADOW } from "../../kit/colour";
import { filter } from "../../kit/light";
import { ORIGIN } from "../../kit/maths";
import { pointOn, type Surface } from "../../kit/surface";
import { Texture, type TextureName } from "../../kit/texture";
import { type DrawnLayer, Toppings, toppingHeight } from "../layers";

const DROPPED = filter(
  0.24,
  <>
    <feGaussianBlur in="SourceAlpha" stdDeviation={4.5} />
    <feOffset dx={5} dy={5.5} result="fallen" />
    <feFlood flood-color={SHADOW} flood-opacity={0.45} />
    <feComposite in2="fallen" operator="in" result="shadow" />
    <feComposite in="SourceGraphic" in2="shadow" />
  </>,
);

/** A small thing with the shadow of its own outline, which falls on its neighbours in a pile. */
export function Shadowed({
  texture,
  children,
}: {
  texture?: TextureName;
  children: ComponentChildren;
}): VNode {
  return (
    <g filter={DROPPED}>
      <Texture of={texture}>{children}</Texture>
    </g>
  );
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
