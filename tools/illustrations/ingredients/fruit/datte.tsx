import { DriedDate } from "../../toppings/fruit/dried-fruit";
import { dishOf } from "../pile";

export default dishOf({
  colour: "#743818",
  dish: "saucer",
  count: 9,
  size: 0.7,
  Piece: ({ variant }) => <DriedDate at={[0, -18]} shape={variant} />,
});
