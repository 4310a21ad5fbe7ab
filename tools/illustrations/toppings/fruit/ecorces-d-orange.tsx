import { leanOf, nearestFacing } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { OrangePeel } from "./candied-fruit";

export default strewn({
  colour: COLOURS.orange,
  height: 16,
  radius: 40,
  spacing: 84,
  least: 3,
  stain: null,
  Piece: ({ variant }) => (
    <OrangePeel facing={nearestFacing(leanOf(variant) * 1.8 + variant * 180)} scale={0.68} />
  ),
});
