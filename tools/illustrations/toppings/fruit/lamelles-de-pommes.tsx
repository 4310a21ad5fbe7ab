import { leanOf, nearestFacing } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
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
    <AppleSlice facing={nearestFacing(leanOf(variant) * 1.5)} state={baked ? "baked" : "raw"} />
  ),
}));
