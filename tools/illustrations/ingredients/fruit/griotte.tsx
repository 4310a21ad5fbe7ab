import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.cerise,
  dish: "ramekin",
  count: 13,
  size: 0.62,
  Piece: () => <Cherry />,
});
