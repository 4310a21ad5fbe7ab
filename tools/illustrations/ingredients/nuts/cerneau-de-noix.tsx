import { Walnut } from "../../toppings/nuts/walnut";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.praliné,
  dish: "saucer",
  count: 7,
  size: 0.72,
  Piece: () => <Walnut at={[0, -22]} />,
});
