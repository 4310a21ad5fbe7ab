import type { VNode } from "preact";
import { darken } from "../../kit/colour";
import { inTurn } from "../../kit/variants";
import { Baton } from "../baton";
import { strewn } from "../laying";
import type { PieceProps } from "../topping";

const STALKS = ["#d23c52", "#dd6470", "#bf2a46", "#b4b866", "#d84e5c"] as const;

function Piece({ variant }: PieceProps): VNode {
  const colour = inTurn(STALKS, variant);
  return (
    <Baton
      colour={colour}
      flesh="#ecdcb0"
      ribs={darken(colour, 0.3)}
      facing={inTurn([30, 140, 60, 155], variant)}
      length={64}
      width={28}
      height={19}
    />
  );
}

export default strewn({
  colour: STALKS[0],
  height: 34,
  radius: 35,
  spacing: 68,
  stain: "#6e1a28",
  Piece,
});
