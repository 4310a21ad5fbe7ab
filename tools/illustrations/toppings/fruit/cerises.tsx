import { leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { Cherry } from "./cherry";

export default strewn({
  colour: COLOURS.cerise,
  height: 50,
  radius: 28,
  spacing: 94,
  stain: "#5e0a1c",
  Piece: ({ variant }) => <Cherry at={[0, 6]} turn={leanOf(variant) / 2} scale={0.9} />,
});
