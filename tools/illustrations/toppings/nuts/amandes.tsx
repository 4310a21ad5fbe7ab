import { leanOf } from "../../kit/variants";
import { strewn } from "../laying";
import { Almond } from "./almond";

export default strewn({
  colour: "#b8703a",
  height: 24,
  radius: 27,
  spacing: 88,
  least: 2,
  Piece: ({ variant }) => (
    <Almond
      at={[0, -7]}
      shape={variant % 3}
      turn={leanOf(variant)}
      mirror={variant % 4 === 2}
      scale={0.85}
    />
  ),
});
