import type { VNode } from "preact";
import { Resting } from "../../forms/macarons/resting";
import { Glassware } from "../../ingredients/containers/glassware";
import { JAR } from "../../ingredients/containers/jar";
import fleurDeSel from "../../ingredients/other/fleur-de-sel";
import { Spill } from "../../ingredients/powder-cone";
import { At } from "../../kit/at";
import { BrushStroke } from "../../toppings/finishes/coup-de-pinceau";
import { COLOURS } from "../../vocabulary/colours";
import type { HeroProps } from "../hero";
import { Slate } from "../parts/platter";
import { FLAVOURS } from "./parts/flavours";

const MACARON = { flavour: FLAVOURS.caramel, scale: 1.36, tilt: 0.46 };

export default function MacaronsAuCaramel({ palette }: HeroProps): VNode {
  const stroke = <BrushStroke />;
  return (
    <g>
      <At at={[232, 372]} scale={1.6}>
        <Glassware profile={JAR} contents={{ colour: COLOURS.caramel, level: 104 }} />
      </At>
      <Slate at={[560, 540]} facing={-12} />
      <Resting {...MACARON} at={[716, 486]} />
      <Resting {...MACARON} at={[706, 364]} lean={-3}>
        {stroke}
      </Resting>
      <Resting {...MACARON} at={[478, 500]} lean={-58}>
        {stroke}
      </Resting>
      <Resting {...MACARON} at={[366, 628]}>
        {stroke}
      </Resting>
      <Resting {...MACARON} at={[666, 634]} cut={-14} />
      <Spill at={[880, 580]} colour={COLOURS.blanc} radius={34} grain="coarse" />
      <fleurDeSel.Portion at={[118, 560]} scale={0.85} palette={palette} />
    </g>
  );
}
