import { leanOf } from "../../kit/variants";
import { Baton } from "../../toppings/baton";
import { dishOf } from "../pile";

const PEEL = "#e9c23a";

export default dishOf({
  colour: PEEL,
  dish: "saucer",
  count: 18,
  size: 0.7,
  lean: 8,
  Piece: ({ variant }) => (
    <Baton
      colour={PEEL}
      flesh="#f4e296"
      facing={40 + leanOf(variant)}
      length={100}
      width={22}
      height={12}
      bend={16}
    />
  ),
});
