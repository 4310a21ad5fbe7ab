import type { VNode } from "preact";
import type { Point } from "../../kit/maths";
import { showpieceOf } from "../cone";
import { NougatineBase, Teeth } from "./nougatine-base";
import { type ChouxLook, ClosedCone, CONE_HEIGHT, chouxLookOf } from "./rising-cone";

const LAST_TOOTH: Point = [220, -10];

export function Croquembouche(look: ChouxLook): VNode {
  return (
    <NougatineBase>
      <Teeth>
        <ClosedCone {...look} />
      </Teeth>
    </NougatineBase>
  );
}

export default showpieceOf(
  CONE_HEIGHT,
  ({ layers }) => <Croquembouche {...chouxLookOf(layers)} />,
  LAST_TOOTH,
);
