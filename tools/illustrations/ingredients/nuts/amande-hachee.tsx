import { shapeOf } from "../../kit/variants";
import { Chunk } from "../../toppings/chunk";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.amande,
  dish: "saucer",
  count: 150,
  size: 0.38,
  lean: 90,
  Piece: ({ variant }) => (
    <Chunk
      colour="#faeed0"
      skin={variant % 3 ? "#b0703c" : undefined}
      shape={variant}
      scale={0.7 + shapeOf(variant) * 0.14}
      rough={variant % 2 === 0}
    />
  ),
});
