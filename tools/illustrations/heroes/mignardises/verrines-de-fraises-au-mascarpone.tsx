import type { VNode } from "preact";
import { drawVerrine } from "../../forms/dishes/verrines";
import { colourLayer, toppingLayer } from "../../forms/layers";
import { At, stamp } from "../../kit/at";
import { Shadow } from "../../kit/light";
import fraises from "../../toppings/fruit/fraises";
import { LooseStrawberry, StrawberryHalf } from "../../toppings/fruit/strawberry";
import type { OverProps } from "../../toppings/topping";
import { Slate } from "../parts/platter";

function HalfStrawberry({ surface }: OverProps): VNode {
  return (
    <At at={surface.at} scale={0.66}>
      <Shadow at={[4, 10]} rx={34} ry={13} opacity={0.25} />
      <StrawberryHalf at={[-4, 16]} shape={0} turn={12} />
    </At>
  );
}

const LAYERS = [
  colourLayer("biscuit"),
  colourLayer("lait"),
  colourLayer("fraise"),
  colourLayer("lait"),
  toppingLayer("fraises", { ...fraises, Over: HalfStrawberry }),
];

const Verrine = stamp(() => drawVerrine(LAYERS).art);

export default function VerrinesDeFraisesAuMascarpone(): VNode {
  return (
    <g>
      <Slate at={[540, 585]} facing={-4} scale={1.1} />
      <Verrine at={[270, 555]} scale={1.7} />
      <Verrine at={[800, 535]} scale={1.7} />
      <Verrine at={[535, 635]} scale={2.02} />
      <LooseStrawberry at={[250, 685]} shape={1} scale={1.2} />
    </g>
  );
}
