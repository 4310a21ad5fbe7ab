import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { AlmondFlake } from "./almond";

export default strewn({
  colour: COLOURS.amande,
  height: 8,
  radius: 25,
  spacing: 56,
  least: 6,
  stain: null,
  Piece: ({ variant }) => (
    <AlmondFlake shape={variant % 11} toasted={variant % 3 === 0} scale={0.85} />
  ),
});
