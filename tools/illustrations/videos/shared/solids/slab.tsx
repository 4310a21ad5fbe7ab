import type { VNode } from "preact";
import { DoughSlab } from "../../../forms/doughs/dough-slab";
import type { Point } from "../../../kit/maths";
import { Texture } from "../../../kit/texture";
import { DOUGH } from "../colours";

export function Slab({
  outline,
  thickness,
}: {
  outline: readonly Point[];
  thickness: number;
}): VNode {
  return (
    <Texture of="dough">
      {/* Widens the filter's box, which would cut the shadow off. */}
      <rect x={-470} y={-270} width={940} height={540} fill-opacity={0} />
      <DoughSlab outline={outline} thickness={thickness} colour={DOUGH} />
    </Texture>
  );
}
