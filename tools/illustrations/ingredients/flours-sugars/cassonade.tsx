import { SmallBowl } from "../containers/dishes";
import { ingredient } from "../ingredient";
import { PowderCone } from "../powder-cone";
import { SugarLumps } from "./sugar-lumps";

const CANE = "#d29f5c";

export default ingredient({
  colour: CANE,
  falls: "powder",
  Portion: ({ palette }) => (
    <g>
      <SmallBowl palette={palette}>
        <PowderCone at={[0, 12]} colour={CANE} grain="crystals" radius={90} height={72} />
      </SmallBowl>
      <SugarLumps at={[-70, 42]} colour={CANE} />
    </g>
  ),
});
