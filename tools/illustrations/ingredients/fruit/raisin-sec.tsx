import { Raisin } from "../../toppings/fruit/dried-fruit";
import { dishOf } from "../pile";

export default dishOf({
  colour: "#8a5226",
  dish: "ramekin",
  count: 52,
  size: 0.85,
  lean: 70,
  Piece: ({ variant }) => <Raisin at={[0, -8]} shape={variant} golden={variant % 3 > 0} />,
});
