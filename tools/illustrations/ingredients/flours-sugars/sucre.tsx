import { WOOD } from "../../kit/boards";
import { glazeFill } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { SmallBowl } from "../containers/dishes";
import { ingredient } from "../ingredient";
import { PowderCone } from "../powder-cone";
import { SugarLumps } from "./sugar-lumps";

export default ingredient({
  colour: COLOURS.blanc,
  falls: "powder",
  Portion: ({ palette }) => (
    <g>
      <SmallBowl palette={palette}>
        <path d="M30-4 84-74" stroke={glazeFill(WOOD)} stroke-width={13} />
        <PowderCone at={[0, 12]} colour={COLOURS.blanc} grain="crystals" radius={90} height={76} />
      </SmallBowl>
      <SugarLumps at={[78, 38]} colour={COLOURS.blanc} />
    </g>
  ),
});
