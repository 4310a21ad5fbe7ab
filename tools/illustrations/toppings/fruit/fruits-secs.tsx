import type { VNode } from "preact";
import { inTurn, leanOf, nearestFacing } from "../../kit/variants";
import { strewn } from "../laying";
import { Hazelnut } from "../nuts/hazelnut";
import type { PieceProps } from "../topping";
import { OrangePeel } from "./candied-fruit";
import { DriedDate, Raisin } from "./dried-fruit";

function Piece({ variant }: PieceProps): VNode {
  const [shape, turn] = [variant % 2, leanOf(variant)];
  return inTurn(
    [
      <Raisin at={[0, -8]} shape={shape} turn={turn} scale={1.7} golden />,
      <Raisin at={[0, -6]} shape={shape} turn={turn} scale={1.15} />,
      <OrangePeel facing={nearestFacing(turn)} scale={0.55} />,
      <Hazelnut at={[0, 6]} shape={shape} scale={0.85} skinned />,
      <DriedDate at={[0, -6]} shape={shape} turn={turn} scale={0.55} />,
    ],
    variant,
  );
}

export default strewn({ colour: "#98561c", height: 28, radius: 22, spacing: 70, least: 4, Piece });
