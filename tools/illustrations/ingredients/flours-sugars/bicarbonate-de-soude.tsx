import { At } from "../../kit/at";
import { STEEL } from "../../kit/paint";
import { dot } from "../../kit/paths";
import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { Label } from "../containers/label";
import { Lid } from "../containers/lid";
import { Pot } from "../containers/pot";
import { Spoonful } from "../containers/spoonful";
import { ingredient } from "../ingredient";

const TIN = profileOf({ 0: 46, 112: 46 });
const TEAL = "#3f8f94";

export default ingredient({
  colour: COLOURS.blanc,
  falls: "powder",
  Portion: () => (
    <g>
      <At at={[-34, -18]}>
        <Pot profile={TIN} colour={PORCELAIN} />
        <Label profile={TIN} from={14} to={88} ink={PORCELAIN} paper={TEAL}>
          <path
            d={dot([-8, 7], 12) + dot([14, -4], 7) + dot([-1, -16], 5)}
            fill="none"
            stroke={PORCELAIN}
            stroke-width={3}
          />
        </Label>
        <Lid profile={TIN} colour={STEEL} />
      </At>
      <Spoonful at={[14, 42]} scale={0.7} colour={COLOURS.blanc} steel />
    </g>
  ),
});
