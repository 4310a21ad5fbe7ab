import { ballFill } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { dishOf } from "../pile";

export default dishOf({
  colour: COLOURS.blanc,
  dish: "wood",
  count: 300,
  size: 0.85,
  lean: 80,
  Piece: () => <ellipse cy={-4} rx={7.5} ry={4.4} fill={ballFill(COLOURS.blanc)} />,
});
