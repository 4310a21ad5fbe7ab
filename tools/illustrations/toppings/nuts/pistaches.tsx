import type { VNode } from "preact";
import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import type { PieceProps } from "../topping";
import { Pistachio, PistachioNib } from "./pistachio";

function Piece({ variant }: PieceProps): VNode {
  const isWhole = variant % 3 === 0;
  if (isWhole)
    return <Pistachio at={[0, -6]} shape={variant % 4} turn={leanOf(variant)} scale={0.85} />;
  return (
    <g>
      <PistachioNib at={[-7, -2]} shape={shapeOf(variant)} />
      <PistachioNib at={[10, 4]} shape={shapeOf(variant + 1)} scale={0.7} />
    </g>
  );
}

export default strewn({
  colour: "#a3bb54",
  height: 16,
  radius: 15,
  spacing: 82,
  least: 3,
  most: 26,
  Piece,
});
