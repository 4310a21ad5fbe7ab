import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import { changedByBaking } from "../topping";
import { AlmondFlake } from "./almond";

export default changedByBaking((baked) =>
  strewn({
    colour: COLOURS.amande,
    height: 8,
    radius: 21,
    spacing: 50,
    least: 6,
    most: 38,
    stain: null,
    Piece: ({ variant }) => (
      <AlmondFlake shape={variant % 11} toasted={baked || variant % 3 === 0} scale={0.76} />
    ),
  }),
);
