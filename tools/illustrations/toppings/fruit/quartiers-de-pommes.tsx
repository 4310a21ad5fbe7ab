import { leanOf, nearestFacing } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import type { Topping } from "../topping";
import { AppleQuarter } from "./apple";
import { fanned } from "./fanned";

export function appleQuarters(state: "raw" | "caramelised", colour: string): Topping {
  return {
    colour,
    height: 45,
    Over: fanned({
      radius: 62,
      spacing: 58,
      overlapping: false,
      Piece: (props) => <AppleQuarter {...props} state={state} />,
    }),
    Piece: ({ variant }) => <AppleQuarter facing={nearestFacing(leanOf(variant))} state={state} />,
  };
}

export default appleQuarters("raw", COLOURS.pomme);
