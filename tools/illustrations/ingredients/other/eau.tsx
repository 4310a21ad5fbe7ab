import { Gloss } from "../../kit/light";
import { times } from "../../kit/maths";
import { curve } from "../../kit/paths";
import { profileOf, radiusAt } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { COLOURS } from "../../vocabulary/colours";
import { Glassware } from "../containers/glassware";
import { ingredient } from "../ingredient";

const MEASURE = profileOf({ 0: 48, 6: 55, 70: 60, 150: 66 });
const HANDLE = "M66-128C120-136 114-56 62-42";
const GRADUATIONS = times(7, (index) => {
  const height = 26 + index * 16;
  return curve(arc(radiusAt(MEASURE, height), index % 2 ? 80 : 66, 96, [0, -height]));
}).join("");

export default ingredient({
  colour: COLOURS.eau,
  stature: "tall",
  falls: "liquid",
  Portion: () => (
    <g>
      <path d={HANDLE} fill="none" stroke="#8faab2" stroke-opacity={0.6} stroke-width={14} />
      <path
        d={HANDLE}
        transform="translate(-1 -2)"
        fill="none"
        stroke="#ffffff"
        stroke-opacity={0.75}
        stroke-width={5}
      />
      <Glassware profile={MEASURE} contents={{ colour: "#b4d8e6", level: 104, clear: true }}>
        <Gloss along={arc(44, 185, 270, [0, -104])} width={3} />
      </Glassware>
      <path d="M-60-163-86-154-63-124Z" fill="#e6f0f1" fill-opacity={0.75} />
      <path d="M-59-165-86-154-60-136" fill="none" stroke="#ffffff" stroke-width={3} />
      <path d={GRADUATIONS} fill="none" stroke="#b5423a" stroke-width={2.2} />
    </g>
  ),
});
