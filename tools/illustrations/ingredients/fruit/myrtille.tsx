import { Blueberry } from "../../toppings/fruit/blueberry";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.myrtille,
  dish: "wood",
  count: 28,
  size: 0.8,
  Piece: ({ variant }) => <Blueberry shape={variant} />,
});
