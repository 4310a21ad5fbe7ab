import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import { CITRUS, Zest } from "./citrus";

export default strewn({
  colour: CITRUS.lemon.peel,
  height: 6,
  radius: 16,
  spacing: 60,
  least: 4,
  stain: null,
  Piece: ({ variant }) => (
    <Zest fruit="lemon" shape={shapeOf(variant)} turn={leanOf(variant)} scale={0.8} />
  ),
});
