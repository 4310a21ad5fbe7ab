import { PearlSugar } from "../../toppings/sweets/sugar";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.blanc,
  dish: "saucer",
  count: 120,
  Piece: ({ variant }) => <PearlSugar shape={variant} />,
});
