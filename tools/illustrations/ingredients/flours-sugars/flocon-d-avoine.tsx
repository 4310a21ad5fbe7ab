import flocons from "../../toppings/grains/flocons";
import { dishOf } from "../pile";

export default dishOf({
  colour: flocons.colour,
  dish: "wood",
  count: 120,
  size: 0.8,
  Piece: flocons.Piece,
});
