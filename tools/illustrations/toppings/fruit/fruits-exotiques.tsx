import { inTurn, leanOf } from "../../kit/variants";
import { strewn } from "../laying";
import { KiwiSlice, MangoSlice } from "./tropical-fruit";

export default strewn({
  colour: "#f3b432",
  height: 90,
  radius: 40,
  spacing: 76,
  least: 3,
  stain: "#a8701c",
  Piece: ({ variant }) =>
    inTurn(
      [<MangoSlice turn={leanOf(variant)} />, <KiwiSlice at={[0, 2]} turn={leanOf(variant) / 2} />],
      variant,
    ),
});
