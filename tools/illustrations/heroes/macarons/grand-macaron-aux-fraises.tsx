import type { VNode } from "preact";
import { colourLayer, toppingLayer } from "../../forms/layers";
import { drawGrandMacaron, LID_TOP } from "../../forms/macarons/grand-macaron";
import { At } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { pointOn } from "../../kit/surface";
import fraises from "../../toppings/fruit/fraises";
import { LooseStrawberry, Strawberry, StrawberryHalf } from "../../toppings/fruit/strawberry";

const SHELL = { ...colourLayer("rose"), colour: "#ec9fab" };
const LAYERS = [SHELL, toppingLayer("fraises", fraises), colourLayer("ivoire"), SHELL];

export default function GrandMacaronAuxFraises(): VNode {
  return (
    <g>
      <Plate at={[535, 512]} radius={450} />
      <At at={[535, 500]} scale={1.1}>
        {drawGrandMacaron({ layers: LAYERS }).art}
        <At at={pointOn(LID_TOP, [0, 0.08])}>
          <Shadow rx={112} ry={32} />
          <Strawberry at={[-6, -16]} shape={1} scale={1.05} />
          <StrawberryHalf at={[-46, 10]} turn={-36} shape={2} />
          <LooseStrawberry at={[56, 10]} shape={0} />
        </At>
      </At>
      <LooseStrawberry at={[140, 690]} shape={3} mirror />
    </g>
  );
}
