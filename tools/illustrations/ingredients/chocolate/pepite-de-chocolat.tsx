import { ChocolateChip } from "../../toppings/sweets/chocolate";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS["chocolat noir"],
  dish: "ramekin",
  count: 48,
  size: 0.85,
  Piece: () => <ChocolateChip />,
});
