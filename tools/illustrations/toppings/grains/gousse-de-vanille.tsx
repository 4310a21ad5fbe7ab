import { pointOn } from "../../kit/surface";
import { fittingScale } from "../laying";
import type { Topping } from "../topping";
import { VanillaPod } from "../vanilla";

/** The radius of the smallest pan in which a whole pod floats freely. */
const ROOM = 270;

export default {
  colour: "#33200f",
  height: 8,
  Over: ({ surface }) => (
    <VanillaPod at={pointOn(surface, [0, 0.15])} turn={-9} scale={fittingScale(surface, ROOM)} />
  ),
  Piece: () => <VanillaPod scale={0.7} />,
} satisfies Topping;
