import { Shadow } from "../../kit/light";
import type { Tones } from "../../kit/shading";
import { QuetscheHalf } from "../../toppings/fruit/stone-fruit";
import { ingredient } from "../ingredient";
import { WholeStoneFruit } from "./whole-stone-fruit";

const SKIN: Tones = ["#8f7cb4", "#54366e", "#2f1a42", "#3c2248"];
export const PLUM = { rx: 36, ry: 47, skin: SKIN, blush: "#8f9cd0" };

export default ingredient({
  colour: SKIN[1],
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <QuetscheHalf shape={variant} scale={0.8} />,
  Portion: () => (
    <g>
      <WholeStoneFruit {...PLUM} at={[-8, -26]} />
      <WholeStoneFruit {...PLUM} at={[62, -4]} turn={10} />
      <WholeStoneFruit {...PLUM} at={[-58, 18]} turn={-12} />
      <Shadow at={[22, 36]} rx={32} ry={13} />
      <QuetscheHalf at={[18, 40]} shape={0} />
    </g>
  ),
});
