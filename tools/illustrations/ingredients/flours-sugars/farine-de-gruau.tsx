import { COLOURS } from "../../vocabulary/colours";
import { LABEL_PAPER } from "../containers/label";
import { Sack } from "../containers/sack";
import { ingredient } from "../ingredient";
import { WheatEar } from "./wheat-ear";

const INK = "#3f6190";

export default ingredient({
  colour: COLOURS.farine,
  stature: "tall",
  falls: "powder",
  Portion: () => (
    <Sack cloth="#e4d8c0" flour="#fdf9f0">
      <circle r={40} fill={INK} />
      <circle r={35} fill="none" stroke={LABEL_PAPER} stroke-width={1.5} />
      <WheatEar scale={0.7} colour="#f0d48a" />
    </Sack>
  ),
});
