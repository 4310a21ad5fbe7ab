import { Almond } from "../../toppings/nuts/almond";
import { dishOf } from "../pile";

export default dishOf({
  colour: "#b0703c",
  dish: "bowl",
  count: 26,
  size: 0.72,
  lean: 70,
  Piece: ({ variant }) => <Almond at={[0, -12]} shape={variant} />,
});
