import { Pistachio } from "../../toppings/nuts/pistachio";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.pistache,
  dish: "ramekin",
  count: 36,
  size: 0.76,
  lean: 70,
  Piece: ({ variant }) => <Pistachio at={[0, -10]} shape={variant} />,
});
