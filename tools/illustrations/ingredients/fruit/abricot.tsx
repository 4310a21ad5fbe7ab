import { Shadow } from "../../kit/light";
import type { Tones } from "../../kit/shading";
import { ApricotHalf } from "../../toppings/fruit/stone-fruit";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";
import { FruitLeaf } from "./leaf";
import { WholeStoneFruit } from "./whole-stone-fruit";

const SKIN: Tones = ["#ffd484", "#f6a63a", "#d9741e", "#d47a2a"];
export const APRICOT = { rx: 47, ry: 46, skin: SKIN, blush: "#e8562e" };

export default ingredient({
  colour: COLOURS.abricot,
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <ApricotHalf shape={variant} scale={0.8} />,
  Portion: () => (
    <g>
      <FruitLeaf at={[40, -88]} turn={-14} scale={0.9} />
      <WholeStoneFruit {...APRICOT} at={[14, -22]} />
      <WholeStoneFruit {...APRICOT} at={[-58, 16]} />
      <Shadow at={[52, 32]} rx={42} ry={16} />
      <ApricotHalf at={[48, 36]} shape={0} scale={0.92} />
    </g>
  ),
});
