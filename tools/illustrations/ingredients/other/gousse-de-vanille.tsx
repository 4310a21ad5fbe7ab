import { VanillaFlower, VanillaPod } from "../../toppings/vanilla";
import { ingredient } from "../ingredient";

export default ingredient({
  colour: "#36200f",
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => <VanillaPod at={[0, -6]} turn={variant * 25 - 20} scale={0.34} />,
  Portion: () => (
    <g>
      <VanillaPod at={[0, -12]} turn={-22} scale={0.6} />
      <VanillaPod at={[2, 0]} turn={-11} scale={0.58} />
      <VanillaPod at={[0, 10]} turn={2} scale={0.56} />
      <VanillaFlower at={[-40, -22]} scale={0.66} />
    </g>
  ),
});
