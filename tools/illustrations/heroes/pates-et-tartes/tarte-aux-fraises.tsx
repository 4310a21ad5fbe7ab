import type { VNode } from "preact";
import { colourLayer } from "../../forms/layers";
import { drawTart } from "../../forms/tarts/tart-shell";
import { TART } from "../../forms/tarts/tarte";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Plate } from "../../kit/plate";
import { inset, raised } from "../../kit/surface";
import fraises from "../../toppings/fruit/fraises";
import { LooseStrawberry } from "../../toppings/fruit/strawberry";
import { Mint } from "../../toppings/mint";

export function StrawberryTart(): VNode {
  const shell = { ...colourLayer("doré"), colour: browning(0.38) };
  const { art, top } = drawTart([shell, colourLayer("vanille")], TART);
  return (
    <g>
      {art}
      <fraises.Over
        surface={{ ...inset(raised(top, 12), 4), dome: 52, scale: 0.92 }}
        progress={1}
        variant={0}
      />
      <Mint at={[0, -196]} scale={0.95} />
    </g>
  );
}

export default function TarteAuxFraises(): VNode {
  return (
    <g>
      <At at={[548, 478]} scale={1.13}>
        <Plate radius={420} />
        <StrawberryTart />
      </At>
      <LooseStrawberry at={[150, 702]} scale={1.1} shape={0} />
    </g>
  );
}
