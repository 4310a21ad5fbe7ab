import { At, Flat } from "../../kit/at";
import { Shadow } from "../../kit/light";
import { fluted } from "../../kit/outlines";
import { metalFill, STEEL } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { Glassware } from "../containers/glassware";
import { ingredient } from "../ingredient";

const POT = profileOf({ 0: 42, 6: 52, 50: 60, 92: 52, 104: 43, 116: 47 });

export default ingredient({
  colour: COLOURS.blanc,
  falls: "liquid",
  Portion: () => (
    <g>
      <At at={[-22, -6]}>
        <Glassware profile={POT} contents={{ colour: COLOURS.blanc, level: 98 }} />
      </At>
      <Shadow at={[62, 32]} rx={42} opacity={0.25} />
      <Flat at={[62, 30]}>
        <path d={`${polygon(fluted(48, 22, 4))}M40-14 64 0 40 14Z`} fill={metalFill(STEEL, 30)} />
        <circle r={31} fill="#5580b0" stroke={PORCELAIN} stroke-width={4} />
      </Flat>
    </g>
  ),
});
