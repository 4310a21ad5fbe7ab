import type { VNode } from "preact";
import { inTurn, leanOf } from "../../kit/variants";
import { strewn } from "../laying";
import type { PieceProps } from "../topping";
import { Violet } from "./violet";

const PETALS = ["#7a54b0", "#a888d0", "#eec84a", "#643c9c", "#e58aa8"] as const;

function Piece({ variant }: PieceProps): VNode {
  return (
    <g transform="scale(1 0.72)">
      <Violet at={[0, -10]} colour={inTurn(PETALS, variant)} turn={leanOf(variant)} />
    </g>
  );
}

export default strewn({ colour: PETALS[0], height: 30, radius: 38, spacing: 130, Piece });
