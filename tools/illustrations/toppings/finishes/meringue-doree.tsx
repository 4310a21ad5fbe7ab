import type { VNode } from "preact";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { Rosette } from "../../kit/rosette";
import { COLOURS } from "../../vocabulary/colours";
import { arranged } from "../laying";
import type { PieceProps } from "../topping";

function Piece({ variant }: PieceProps): VNode {
  const scorch = browning(0.55 + (variant % 3) * 0.08);
  return (
    <At scale={1.14}>
      <Rosette colour={COLOURS.lait} tipColour={scorch} />
      <Glow at={[0, -36]} rx={26} ry={22} colour={scorch} opacity={0.55} />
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
