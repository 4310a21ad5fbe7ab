import { Shadow } from "../../kit/light";
import fraises from "../../toppings/fruit/fraises";
import { LooseStrawberry, StrawberryHalf } from "../../toppings/fruit/strawberry";
import type { Ingredient } from "../ingredient";

export default {
  colour: fraises.colour,
  falls: "pieces",
  Piece: fraises.Piece,
  Portion: () => (
    <g>
      <LooseStrawberry at={[46, -26]} shape={1} />
      <LooseStrawberry at={[-52, -6]} shape={0} />
      <Shadow at={[28, 32]} rx={38} ry={14} />
      <StrawberryHalf at={[16, 30]} turn={24} scale={0.92} shape={2} />
    </g>
  ),
} satisfies Ingredient;
