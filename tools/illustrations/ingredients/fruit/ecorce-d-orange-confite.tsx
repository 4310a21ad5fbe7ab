import { leanOf } from "../../kit/variants";
import { OrangePeel } from "../../toppings/fruit/candied-fruit";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.orange,
  dish: "saucer",
  count: 18,
  size: 0.62,
  lean: 8,
  Piece: ({ variant }) => <OrangePeel facing={140 + leanOf(variant)} />,
});
