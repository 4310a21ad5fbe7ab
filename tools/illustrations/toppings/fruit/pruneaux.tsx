import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import { Prune } from "./dried-fruit";

export default strewn({
  colour: "#38202e",
  height: 42,
  radius: 40,
  spacing: 126,
  Piece: ({ variant }) => (
    <Prune at={[0, -14]} shape={shapeOf(variant)} turn={leanOf(variant) / 2} scale={0.92} />
  ),
});
