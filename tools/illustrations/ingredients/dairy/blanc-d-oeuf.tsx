import { At } from "../../kit/at";
import { Gloss } from "../../kit/light";
import { profileOf } from "../../kit/profile";
import { arc } from "../../kit/projection";
import { specks } from "../../kit/shading";
import { COLOURS } from "../../vocabulary/colours";
import { Glassware } from "../containers/glassware";
import { ingredient } from "../ingredient";
import { CrackedShell } from "./egg";

const GLASS_BOWL = profileOf({ 0: 44, 8: 62, 40: 88, 84: 94 });
const BUBBLES = specks({ at: [22, -48], rx: 48, ry: 18 }, 14, 3);

export default ingredient({
  colour: COLOURS["blanc cru"],
  falls: "liquid",
  Portion: () => (
    <g>
      <At at={[-14, -10]}>
        <Glassware profile={GLASS_BOWL} contents={{ colour: "#f9e9b6", level: 52, clear: true }}>
          <path
            d={BUBBLES}
            fill="#ffffff"
            fill-opacity={0.35}
            stroke="#ffffff"
            stroke-width={1.1}
          />
          <Gloss along={arc(58, 170, 260, [0, -52])} width={4} />
        </Glassware>
      </At>
      <CrackedShell at={[84, 26]} turn={14} scale={0.8} />
      <CrackedShell at={[34, 48]} turn={-12} scale={0.8} />
    </g>
  ),
});
