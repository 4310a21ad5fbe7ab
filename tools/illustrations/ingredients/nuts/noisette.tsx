import { Hazelnut } from "../../toppings/nuts/hazelnut";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.noisette,
  dish: "bowl",
  count: 28,
  size: 0.8,
  Piece: ({ variant }) => <Hazelnut shape={variant} skinned={variant === 2} />,
});
