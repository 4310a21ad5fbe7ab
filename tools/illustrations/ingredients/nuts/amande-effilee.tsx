import { AlmondFlake } from "../../toppings/nuts/almond";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.amande,
  dish: "saucer",
  count: 48,
  size: 0.75,
  Piece: ({ variant }) => <AlmondFlake shape={variant} />,
});
