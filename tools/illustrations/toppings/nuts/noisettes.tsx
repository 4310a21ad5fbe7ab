import { leanOf, shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { Hazelnut } from "./hazelnut";

export default strewn({
  colour: COLOURS.noisette,
  height: 36,
  radius: 20,
  spacing: 76,
  Piece: ({ variant }) => (
    <Hazelnut
      at={[0, 6]}
      shape={shapeOf(variant)}
      turn={leanOf(variant) / 2}
      skinned={variant % 3 > 0}
    />
  ),
});
