import { shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { PearlSugar } from "./sugar";

export default strewn({
  colour: COLOURS.blanc,
  height: 12,
  radius: 9,
  spacing: 36,
  least: 9,
  Piece: ({ variant }) => (
    <PearlSugar shape={shapeOf(variant)} scale={0.8 + (variant % 4) * 0.08} />
  ),
});
