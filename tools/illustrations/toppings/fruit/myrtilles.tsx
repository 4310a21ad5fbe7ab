import { leanOf, shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import { changedByBaking } from "../topping";
import { Blueberry } from "./blueberry";

export default changedByBaking((baked) =>
  arranged({
    colour: COLOURS.myrtille,
    height: 35,
    radius: 22,
    spacing: 42,
    stain: "#34102f",
    Piece: ({ variant }) => (
      <Blueberry
        cooked={baked}
        at={[leanOf(variant) / 8, leanOf(variant * 3) / 8 + 4]}
        shape={shapeOf(variant)}
        scale={1 + (variant % 4) * 0.06}
      />
    ),
  }),
);
