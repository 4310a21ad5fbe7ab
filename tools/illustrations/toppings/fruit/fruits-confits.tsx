import { inTurn, leanOf } from "../../kit/variants";
import { strewn } from "../laying";
import { CandiedFruit } from "./candied-fruit";

export default strewn({
  colour: "#e0602a",
  height: 24,
  radius: 17,
  spacing: 62,
  least: 5,
  Piece: ({ variant }) => (
    <CandiedFruit
      fruit={inTurn(["cherry", "orange", "angelica", "cherry", "melon"], variant)}
      shape={variant % 3}
      turn={leanOf(variant) / 2}
      scale={0.72}
    />
  ),
});
