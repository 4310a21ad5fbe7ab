import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.fraise,
  dish: "saucer",
  count: 14,
  size: 0.66,
  Piece: () => <Cherry candied />,
});
