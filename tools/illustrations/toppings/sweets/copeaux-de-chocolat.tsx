import { leanOf, shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { ChocolateCurl } from "./chocolate";

export default strewn({
  colour: COLOURS["chocolat noir"],
  height: 24,
  radius: 32,
  spacing: 88,
  least: 3,
  most: 24,
  Piece: ({ variant }) => (
    <ChocolateCurl
      at={[0, -8]}
      shape={shapeOf(variant)}
      turn={leanOf(variant)}
      mirror={variant % 4 === 1}
      scale={0.8}
    />
  ),
});
