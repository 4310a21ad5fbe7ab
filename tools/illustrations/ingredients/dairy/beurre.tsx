import { At } from "../../kit/at";
import { COLOURS } from "../../vocabulary/colours";
import { Wrapper } from "../containers/wrapper";
import { ingredient } from "../ingredient";
import { Pile } from "../pile";
import { ButterBlock, ButterCube } from "./butter";

const FACING = 24;

export default ingredient({
  colour: COLOURS.beurre,
  stature: "low",
  falls: "pieces",
  Piece: ButterCube,
  Portion: ({ palette }) => (
    <g>
      <Wrapper halfWidth={96} halfDepth={88} facing={FACING} border={palette.thread} />
      <ButterBlock at={[-14, -8]} halfWidth={62} halfDepth={42} height={52} facing={FACING} />
      <At at={[46, 28]}>
        <Pile Piece={ButterCube} count={2} radius={34} size={0.8} lean={4} />
      </At>
    </g>
  ),
});
