import type { VNode } from "preact";
import { TART } from "../../forms/tarts/tarte";
import abricot from "../../ingredients/fruit/abricot";
import { At } from "../../kit/at";
import { browning } from "../../kit/colour";
import { Glow } from "../../kit/light";
import { Plate } from "../../kit/plate";
import { arrangeOn, inset, raised, scatterOn } from "../../kit/surface";
import { leanOf, shapeOf } from "../../kit/variants";
import { ApricotQuarter } from "../../toppings/fruit/quartiers-d-abricots";
import { PistachioNib } from "../../toppings/nuts/pistachio";
import type { HeroProps } from "../hero";
import { BakedCream } from "./parts/baked-cream";
import { fillingTop, WholeTart } from "./parts/filled-tart";

const TOP = fillingTop(TART);
const PISTACHIO_CREAM = "#aab562";

function ApricotTart(): VNode {
  return (
    <g>
      <WholeTart
        size={TART}
        filling={PISTACHIO_CREAM}
        finish={<BakedCream radius={TOP.halfWidth} colour={PISTACHIO_CREAM} cover={0.25} />}
      />
      {arrangeOn(inset(TOP, 52), 86).map(({ at }, index) => (
        <At at={at}>
          <Glow at={[4, 4]} rx={50} ry={24} colour={browning(0.8)} opacity={0.8} />
          <ApricotQuarter
            roasted
            turn={at[0] / 11 + leanOf(index) / 3}
            scale={0.9 + (index % 3) * 0.05}
          />
        </At>
      ))}
      {scatterOn(raised(inset(TOP, 14), 14), 52, "pistachios").map(({ at }, index) => (
        <PistachioNib
          at={at}
          shape={shapeOf(index)}
          turn={leanOf(index)}
          scale={0.75 + (index % 3) * 0.22}
        />
      ))}
    </g>
  );
}

export default function TarteAuxAbricots({ palette }: HeroProps): VNode {
  return (
    <g>
      <At at={[550, 476]} scale={1.14}>
        <Plate radius={405} />
        <ApricotTart />
      </At>
      <abricot.Portion at={[160, 682]} palette={palette} scale={1.1} />
    </g>
  );
}
