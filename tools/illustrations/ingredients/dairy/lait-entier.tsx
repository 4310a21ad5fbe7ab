import { PORCELAIN } from "../../kit/plate";
import { profileOf } from "../../kit/profile";
import { COLOURS } from "../../vocabulary/colours";
import { Glassware } from "../containers/glassware";
import { Drop, Label } from "../containers/label";
import { Lid } from "../containers/lid";
import { ingredient } from "../ingredient";

const BOTTLE = profileOf({ 0: 44, 5: 52, 20: 52, 104: 52, 128: 50, 172: 26, 198: 25, 208: 30 });
const BLUE = "#4a76a8";

export default ingredient({
  colour: COLOURS.lait,
  stature: "tall",
  falls: "liquid",
  Portion: () => (
    <g>
      <Glassware profile={BOTTLE} contents={{ colour: "#fffdf6", level: 172 }} />
      <Label profile={BOTTLE} from={40} to={100} ink={PORCELAIN} paper={BLUE}>
        <Drop colour={PORCELAIN} />
      </Label>
      <Lid profile={BOTTLE} colour="#c4473e" height={13} />
    </g>
  ),
});
