import { PinkPraline } from "../../toppings/sweets/sugar";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS["rose vif"],
  dish: "ramekin",
  count: 14,
  size: 0.72,
  Piece: ({ variant }) => <PinkPraline at={[0, -18]} shape={variant} />,
});
