import { At } from "../../kit/at";
import { Disc } from "../../kit/cylinder";
import { Gloss } from "../../kit/light";
import { circle } from "../../kit/outlines";
import { metalFill } from "../../kit/paint";
import { polygon } from "../../kit/paths";
import { profileOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { Glassware } from "../containers/glassware";
import { Label } from "../containers/label";
import { ingredient } from "../ingredient";

const TUB = profileOf({ 0: 56, 5: 63, 40: 66, 96: 70 });
const SYRUP = "#f6ecca";

export default ingredient({
  colour: SYRUP,
  stature: "tall",
  falls: "liquid",
  Portion: () => (
    <g>
      <Glassware profile={TUB} contents={{ colour: SYRUP, level: 70, clear: true }}>
        <At at={[8, -56]} turn={24}>
          <path d="M-3 0-8-112Q0-126 8-112L3 0Z" fill={metalFill()} />
        </At>
        <Disc at={[10, -62]} radius={18} stroke="#ffffff" stroke-opacity={0.7} stroke-width={2} />
        <Gloss along={arc(46, 170, 260, [0, -70])} width={4} />
      </Glassware>
      <Label profile={TUB} from={12} to={54} ink="#c08a3c">
        <path d={polygon(circle(11, 6))} fill="none" stroke="#c08a3c" stroke-width={3} />
      </Label>
    </g>
  ),
});
