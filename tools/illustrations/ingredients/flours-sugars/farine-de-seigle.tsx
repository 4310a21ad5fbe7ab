import { LABEL_PAPER } from "../containers/label";
import { Sack } from "../containers/sack";
import { ingredient } from "../ingredient";
import { WheatEar } from "./wheat-ear";

const RYE = "#d9ccb6";

export default ingredient({
  colour: RYE,
  stature: "tall",
  falls: "powder",
  Portion: () => (
    <Sack cloth="#8f7452" flour={RYE}>
      <WheatEar turn={14} colour={LABEL_PAPER} />
    </Sack>
  ),
});
