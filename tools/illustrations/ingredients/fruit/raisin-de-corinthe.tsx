import { Raisin } from "../../toppings/fruit/dried-fruit";
import { dishOf } from "../pile";

export default dishOf({
  colour: "#3c2224",
  dish: "wood",
  count: 100,
  size: 0.62,
  lean: 70,
  Piece: ({ variant }) => <Raisin at={[0, -8]} shape={variant} />,
});
