import { At } from "../../kit/at";
import { PORCELAIN } from "../../kit/plate";
import { PorcelainKing } from "../../toppings/porcelain-king";
import { StandingShadow } from "../containers/pot";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: PORCELAIN,
  stature: "low",
  falls: "pieces",
  Piece: () => <PorcelainKing scale={0.6} />,
  Portion: () => (
    <At at={[0, 10]}>
      <StandingShadow radius={36} height={100} />
      <PorcelainKing />
    </At>
  ),
});
