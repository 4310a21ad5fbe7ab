import type { VNode } from "preact";
import { showpieceOf } from "../cone";
import { NougatineBase, Teeth } from "./nougatine-base";
import { type ChouxLook, ClosedCone, CONE_HEIGHT, lookOf } from "./rising-cone";

export function Croquembouche(look: ChouxLook): VNode {
  return (
    <NougatineBase>
      <Teeth>
        <ClosedCone {...look} />
      </Teeth>
    </NougatineBase>
  );
}

export default showpieceOf(CONE_HEIGHT, ({ layers }) => <Croquembouche {...lookOf(layers)} />);
