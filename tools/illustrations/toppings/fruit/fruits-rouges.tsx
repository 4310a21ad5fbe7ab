import type { VNode } from "preact";
import { inTurn, leanOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { strewn } from "../laying";
import type { PieceProps } from "../topping";
import { Blueberry } from "./blueberry";
import { Raspberry } from "./raspberry";
import { Redcurrant } from "./redcurrant";
import { Strawberry, StrawberryHalf } from "./strawberry";

function Piece({ variant }: PieceProps): VNode {
  const [shape, turn] = [variant % 2, leanOf(variant)];
  return inTurn(
    [
      <Raspberry shape={shape} turn={turn / 2} />,
      <StrawberryHalf shape={shape} turn={turn} scale={0.75} />,
      <Blueberry shape={shape} />,
      <Raspberry shape={shape} turn={turn} open />,
      <g>
        <Redcurrant at={[-12, -4]} />
        <Redcurrant at={[11, 4]} />
      </g>,
      <Strawberry shape={shape} turn={turn} scale={0.7} />,
      <Blueberry shape={shape + 2} />,
    ],
    variant,
  );
}

export default strewn({
  colour: COLOURS.framboise,
  height: 70,
  radius: 28,
  spacing: 66,
  least: 3,
  stain: "#5e0a1e",
  Piece,
});
