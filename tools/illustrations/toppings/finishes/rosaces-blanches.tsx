import { Rosette } from "../../kit/rosette";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";

export default arranged({
  colour: COLOURS.blanc,
  height: 68,
  radius: 46,
  spacing: 88,
  stain: null,
  Piece: () => <Rosette colour={COLOURS.blanc} scale={1.14} />,
});
