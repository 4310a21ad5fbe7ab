import { Walnut } from "../../toppings/nuts/walnut";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.praliné,
  dish: "bowl",
  count: 13,
  size: 0.7,
  Piece: () => <Walnut at={[0, -22]} />,
});
