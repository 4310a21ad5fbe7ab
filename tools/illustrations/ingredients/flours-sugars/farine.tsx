import { COLOURS } from "../../vocabulary/colours";
import { Sack } from "../containers/sack";
import { ingredient } from "../ingredient";
import { WheatEar } from "./wheat-ear";

export default ingredient({
  colour: COLOURS.farine,
  stature: "tall",
  falls: "powder",
  Portion: () => (
    <Sack cloth="#cfa872" flour="#faf4e8">
      <WheatEar at={[-14, 0]} turn={-22} scale={0.9} colour="#7c4a24" />
      <WheatEar at={[14, 0]} turn={22} scale={0.9} colour="#7c4a24" />
    </Sack>
  ),
});
