import { circle } from "../../kit/outlines";
import { blob, wobble } from "../../kit/paths";
import { projectAll } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";
import { ingredient } from "../ingredient";
import { Egg, Yolk } from "./egg";

export default ingredient({
  colour: COLOURS["œuf battu"],
  stature: "low",
  falls: "pieces",
  Piece: ({ variant }) => (
    <g>
      <path
        d={blob(projectAll(wobble(circle(50, 8), 6, variant), 8))}
        fill="#fbf3cf"
        fill-opacity={0.65}
        stroke="#ffffff"
        stroke-opacity={0.6}
        stroke-width={1.5}
      />
      <Yolk scale={0.9} />
    </g>
  ),
  Portion: () => (
    <g>
      <Egg at={[4, -34]} lean={28} pale />
      <Egg at={[-56, 14]} lean={-62} />
      <Egg at={[50, 30]} lean={72} />
    </g>
  ),
});
