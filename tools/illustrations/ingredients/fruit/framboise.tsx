import { Raspberry } from "../../toppings/fruit/raspberry";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.framboise,
  dish: "bowl",
  count: 15,
  size: 0.78,
  Piece: ({ variant }) => <Raspberry shape={variant} open={variant % 3 === 1} />,
});
