import { inTurn } from "../../kit/variants";
import { CandiedFruit } from "../../toppings/fruit/candied-fruit";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.orange,
  dish: "ramekin",
  count: 36,
  size: 0.62,
  Piece: ({ variant }) => (
    <CandiedFruit
      fruit={inTurn(["cherry", "orange", "angelica", "melon"], variant)}
      shape={variant}
    />
  ),
});
