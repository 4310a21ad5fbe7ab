import { leanOf } from "../../kit/variants";
import { arranged } from "../laying";
import { FigQuarter } from "./fig";

export default arranged({
  colour: "#8e2c44",
  height: 100,
  radius: 44,
  spacing: 76,
  stain: "#54102f",
  Piece: ({ variant }) => (
    <FigQuarter at={[0, 16]} shape={variant % 3} turn={leanOf(variant) / 1.5} scale={0.9} />
  ),
});
