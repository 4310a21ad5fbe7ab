import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { changedByBaking } from "../topping";
import { AlmondFlake } from "./almond";

export default changedByBaking((baked) =>
  strewn({
    colour: COLOURS.amande,
    height: 8,
    radius: 25,
    spacing: 56,
    least: 6,
    stain: null,
    Piece: ({ variant }) => (
      <AlmondFlake shape={variant % 11} toasted={baked || variant % 3 === 0} scale={0.85} />
    ),
  }),
);
