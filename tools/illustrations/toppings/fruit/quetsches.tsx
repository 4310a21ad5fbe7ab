import { arranged, leanOf, shapeOf } from "../laying";
import { QuetscheHalf } from "./stone-fruit";

export default arranged({
  colour: "#7d2a48",
  height: 98,
  radius: 38,
  spacing: 64,
  stain: "#54102f",
  Piece: ({ variant }) => (
    <QuetscheHalf at={[0, 8]} shape={shapeOf(variant)} turn={leanOf(variant) / 4} />
  ),
});
