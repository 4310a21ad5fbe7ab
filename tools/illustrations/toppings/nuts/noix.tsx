import { leanOf } from "../../kit/variants";
import { strewn } from "../laying";
import { Walnut } from "./walnut";

export default strewn({
  colour: "#c98f4c",
  height: 36,
  radius: 40,
  spacing: 112,
  Piece: ({ variant }) => <Walnut at={[0, -10]} turn={leanOf(variant) * 0.7} scale={0.95} />,
});
