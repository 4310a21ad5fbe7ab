import { Almond } from "../../toppings/nuts/almond";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.amande,
  dish: "wood",
  count: 22,
  size: 0.72,
  lean: 70,
  Piece: ({ variant }) => <Almond at={[0, -12]} shape={variant} blanched />,
});
