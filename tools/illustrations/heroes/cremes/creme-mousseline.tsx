import type { VNode } from "preact";
import { Crock } from "../../forms/dishes/crock";
import { Level } from "../../forms/mixtures/mixture";
import { At } from "../../kit/at";
import { darken } from "../../kit/colour";
import { Shadow } from "../../kit/light";
import { STEEL } from "../../kit/paint";
import { profileOf } from "../../kit/profile";
import { round } from "../../kit/surface";
import { LooseStrawberry, StrawberryHalf } from "../../toppings/fruit/strawberry";
import { SteelWire } from "../../utensils/steel-wire";
import { Billow } from "./parts/spooned";

const MOUSSELINE = "#fbe8ae";
const MIXING_BOWL = profileOf({ 0: 60, 8: 80, 44: 104, 108: 106 });
const BOWL_HANDLE = "M-255-232H-322Q-346-232-344-206L-336-128Q-334-104-310-102L-240-96";

export default function CremeMousseline(): VNode {
  return (
    <g>
      <At at={[600, 610]}>
        <SteelWire d={BOWL_HANDLE} width={22} />
        <Crock profile={MIXING_BOWL} zoom={2.5} colour={STEEL} finish="metal">
          <Level colour={darken(MOUSSELINE, 0.08)} surface={round(258, { at: [0, 26] })} />
          <Billow at={[0, 28]} colour={MOUSSELINE} radius={260} height={225} folds={15} />
        </Crock>
      </At>

      <LooseStrawberry at={[165, 625]} shape={1} scale={1.4} />
      <Shadow at={[305, 694]} rx={52} />
      <StrawberryHalf at={[300, 702]} shape={0} turn={10} scale={1.4} />
    </g>
  );
}
