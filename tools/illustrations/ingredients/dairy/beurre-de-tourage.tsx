import { COLOURS } from "../../vocabulary/colours";
import { Wrapper } from "../containers/wrapper";
import { ingredient } from "../ingredient";
import { ButterBlock, ButterCube } from "./butter";

const FACING = 20;

export default ingredient({
  colour: COLOURS.beurre,
  stature: "low",
  falls: "pieces",
  Piece: ButterCube,
  Portion: () => (
    <g>
      <Wrapper halfWidth={98} halfDepth={98} facing={FACING} />
      <ButterBlock halfWidth={76} halfDepth={76} height={17} facing={FACING} />
    </g>
  ),
});
