import { COLOURS } from "../../vocabulary/colours";
import { bottleOf } from "../containers/bottle";
import { Drop } from "../containers/label";

const INK = "#4a8a62";

export default bottleOf({
  shape: "wine",
  colour: COLOURS.eau,
  ink: INK,
  emblem: <Drop colour={INK} />,
});
