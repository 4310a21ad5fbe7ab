import { arranged, leanOf } from "../laying";
import { FigQuarter } from "./fig";

export default arranged({
  colour: "#8e2c44",
  height: 100,
  radius: 44,
  spacing: 84,
  stain: "#54102f",
  Piece: ({ variant }) => (
    <FigQuarter at={[0, 16]} shape={variant % 3} turn={leanOf(variant) / 2} />
  ),
});
