import type { VNode } from "preact";
import { At } from "../../kit/at";
import type { PieceProps } from "../../toppings/topping";
import { WoodenBowl } from "../containers/dishes";
import { type Ingredient, ingredient } from "../ingredient";
import { Pile } from "../pile";
import { PowderCone } from "../powder-cone";

/** A bowl of ground nuts, with three whole ones to say which. */
export function groundNuts(colour: string, Nut: (props: PieceProps) => VNode): Ingredient {
  return ingredient({
    colour,
    falls: "powder",
    Portion: () => (
      <g>
        <WoodenBowl>
          <PowderCone at={[0, 10]} colour={colour} grain="coarse" radius={80} height={72} />
        </WoodenBowl>
        <At at={[66, 40]}>
          <Pile Piece={Nut} count={3} radius={36} size={0.8} />
        </At>
      </g>
    ),
  });
}
