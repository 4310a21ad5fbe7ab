import { leanOf, shapeOf } from "../../kit/variants";
import { strewn } from "../laying";
import { Raisin } from "./dried-fruit";

export default strewn({
  colour: "#622c22",
  height: 18,
  radius: 16,
  spacing: 66,
  least: 3,
  Piece: ({ variant }) => (
    <Raisin
      at={[0, -5]}
      shape={shapeOf(variant)}
      turn={leanOf(variant)}
      golden={variant % 3 === 1}
    />
  ),
});
