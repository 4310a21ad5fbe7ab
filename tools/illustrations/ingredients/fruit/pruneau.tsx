import { Prune } from "../../toppings/fruit/dried-fruit";
import { dishOf } from "../pile";

export default dishOf({
  colour: "#38202a",
  dish: "bowl",
  count: 12,
  size: 0.74,
  Piece: ({ variant }) => <Prune at={[0, -22]} shape={variant} />,
});
