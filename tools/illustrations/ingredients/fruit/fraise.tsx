import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import {
  LooseStrawberry,
  STRAWBERRY_SHAPES,
  Strawberry,
  StrawberryHalf,
} from "../../toppings/fruit/strawberry";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: COLOURS.fraise,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <Strawberry shape={variant % STRAWBERRY_SHAPES} />,
  Portion: () => (
    <At scale={0.9}>
      <LooseStrawberry at={[-8, -44]} shape={3} />
      <LooseStrawberry at={[56, -14]} shape={1} />
      <LooseStrawberry at={[-58, 8]} shape={0} />
      <Shadow at={[28, 36]} rx={38} ry={14} />
      <StrawberryHalf at={[16, 34]} turn={24} scale={0.92} shape={2} />
    </At>
  ),
});
