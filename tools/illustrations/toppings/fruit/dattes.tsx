import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import { DriedDate } from "./dried-fruit";

export default strewn({
  colour: "#8a421e",
  height: 40,
  radius: 52,
  spacing: 125,
  Piece: ({ variant }) => (
    <DriedDate at={[0, -12]} shape={shapeOf(variant)} turn={leanOf(variant) / 2} />
  ),
});
