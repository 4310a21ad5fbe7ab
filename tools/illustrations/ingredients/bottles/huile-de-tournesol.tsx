import { At } from "../../kit/at";
import { times } from "../../kit/maths";
import { ballFill } from "../../kit/paint";
import { COLOURS } from "../../vocabulary/colours";
import { bottleOf } from "../containers/bottle";

const sunflower = (
  <g>
    {times(14, (petal) => (
      <At turn={(petal * 360) / 14}>
        <path d="M7 0Q15-7 24 0 15 7 7 0Z" fill={petal % 2 ? "#f2b61e" : "#e49c14"} />
      </At>
    ))}
    <circle r={10} fill={ballFill(COLOURS.cacao)} />
  </g>
);

export default bottleOf({
  shape: "wine",
  colour: "#f2c93e",
  ink: "#5c8a3c",
  emblem: sunflower,
});
