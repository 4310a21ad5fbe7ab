import { Chunk } from "../../toppings/chunk";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.amande,
  dish: "saucer",
  count: 110,
  size: 0.4,
  Piece: ({ variant }) => (
    <Chunk colour="#f3e2ba" skin={variant % 2 ? "#b0703c" : undefined} shape={variant} rough />
  ),
});
