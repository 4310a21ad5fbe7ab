import type { VNode } from "preact";
import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import type { PieceProps } from "../topping";
import { PinkPraline, PralineNib } from "./sugar";

function Piece({ variant }: PieceProps): VNode {
  const isWhole = variant % 2 === 0;
  if (isWhole)
    return <PinkPraline at={[0, -9]} shape={variant % 3} turn={leanOf(variant)} scale={0.75} />;
  return <PralineNib shape={shapeOf(variant)} turn={leanOf(variant)} />;
}

export default strewn({
  colour: "#ea5580",
  height: 28,
  radius: 21,
  spacing: 68,
  least: 3,
  stain: "#b02850",
  Piece,
});
