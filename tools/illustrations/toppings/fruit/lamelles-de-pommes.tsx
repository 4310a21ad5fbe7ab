import { COLOURS } from "../../vocabulary/colours";
import { facingOf, leanOf } from "../laying";
import { changedByBaking } from "../topping";
import { AppleSlice } from "./apple";
import { fanned } from "./fanned";

export default changedByBaking((baked) => ({
  colour: COLOURS.pomme,
  height: 16,
  Over: fanned({
    radius: 68,
    spacing: 29,
    overlapping: true,
    Piece: (props) => <AppleSlice {...props} state={baked ? "baked" : "raw"} />,
  }),
  Piece: ({ variant }) => (
    <AppleSlice facing={facingOf(leanOf(variant) * 1.5)} state={baked ? "baked" : "raw"} />
  ),
}));
