import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";
import { STONEWARE } from "./dishes";
import { Label } from "./label";
import { Lid } from "./lid";
import { Pot } from "./pot";
import { profileOf } from "./profile";

export const JAR = profileOf({ 0: 52, 5: 61, 20: 61, 96: 61, 110: 61, 118: 51, 132: 52 });
export const JAR_LEVEL = 104;

/** For a product that has no drawing of its own. */
export const PLAIN_JAR = ingredient({
  colour: COLOURS.ivoire,
  falls: "powder",
  Portion: ({ palette }) => (
    <g>
      <Pot profile={JAR} colour={STONEWARE} />
      <Label profile={JAR} from={30} to={84} ink={palette.enamel} />
      <Lid profile={JAR} colour={palette.enamel} />
    </g>
  ),
});
