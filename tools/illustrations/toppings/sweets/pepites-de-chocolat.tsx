import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { ChocolateChip } from "./chocolate";

export default strewn({
  colour: COLOURS["chocolat noir"],
  height: 22,
  radius: 13,
  spacing: 52,
  least: 5,
  Piece: ({ variant }) => <ChocolateChip turn={leanOf(variant) / 2} />,
});
