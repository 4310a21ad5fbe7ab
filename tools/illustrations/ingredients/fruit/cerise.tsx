import { Cherry } from "../../toppings/fruit/cherry";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.cerise,
  dish: "bowl",
  count: 13,
  size: 0.75,
  Piece: ({ variant }) => <Cherry stalk={variant % 2 === 0} />,
});
