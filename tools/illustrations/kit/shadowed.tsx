import type { ComponentChildren, VNode } from "preact";
import { SHADOW } from "./colour";
import { filter } from "./light";
import { Texture, type TextureName } from "./texture";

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
