import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import { Raspberry } from "./raspberry";

export default arranged({
  colour: COLOURS.framboise,
  height: 60,
  radius: 31,
  spacing: 64,
  stain: "#5e0a1e",
  Piece: ({ variant }) => <Raspberry at={[0, 3]} shape={variant % 3} turn={leanOf(variant) / 5} />,
});
