import { COLOURS } from "../../vocabulary/colours";
import { facingOf, leanOf } from "../laying";
import type { Topping } from "../topping";
import { AppleQuarter } from "./apple";
import { fanned } from "./fanned";

export default {
  colour: COLOURS["caramel clair"],
  height: 45,
  Over: fanned({
    radius: 62,
    spacing: 58,
    overlapping: false,
    Piece: (props) => <AppleQuarter {...props} state="caramelised" />,
  }),
  Piece: ({ variant }) => <AppleQuarter facing={facingOf(leanOf(variant))} state="caramelised" />,
} satisfies Topping;
