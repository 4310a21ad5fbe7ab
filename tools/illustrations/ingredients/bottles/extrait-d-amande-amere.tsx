import { Almond } from "../../toppings/nuts/almond";
import { COLOURS } from "../../vocabulary/colours";
import { bottleOf } from "../containers/bottle";
import { Pile } from "../pile";

export default bottleOf({
  shape: "phial",
  colour: COLOURS.ivoire,

  ink: "#5f8a5c",
  emblem: <Almond shape={0} turn={-35} scale={0.62} />,
  beside: (
    <Pile
      Piece={({ variant }) => <Almond at={[0, -10]} shape={variant} />}
      count={2}
      radius={30}
      size={0.72}
    />
  ),
});
