import { leanOf, shapeOf } from "../../kit/variants";
import { arranged } from "../laying";
import { changedByBaking } from "../topping";
import { QuetscheHalf } from "./stone-fruit";

export default changedByBaking((baked) =>
  arranged({
    colour: "#7d2a48",
    height: 98,
    radius: 38,
    spacing: 70,
    stain: "#54102f",
    Piece: ({ variant }) => (
      <QuetscheHalf
        roasted={baked}
        at={[0, 8]}
        shape={shapeOf(variant)}
        turn={leanOf(variant) / 4}
      />
    ),
  }),
);
