import type { VNode } from "preact";
import { At } from "../../kit/at";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import type { PieceProps } from "../topping";
import { TorchedRosette } from "../torched-rosette";

function Piece({ variant }: PieceProps): VNode {
  return (
    <At scale={1.14}>
      <TorchedRosette colour={COLOURS.lait} heat={0.55 + (variant % 3) * 0.08} />
    </At>
  );
}

export default arranged({
  colour: COLOURS.lait,
  height: 68,
  radius: 46,
  spacing: 88,
  stain: null,
  Piece,
});
