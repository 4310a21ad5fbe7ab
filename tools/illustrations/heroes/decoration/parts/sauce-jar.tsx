import { Glassware } from "../../../ingredients/containers/glassware";
import { stamp } from "../../../kit/at";
import { curve } from "../../../kit/paths";
import { profileOf } from "../../../kit/profile";
import { arc } from "../../../kit/projection";

const OPEN_JAR = profileOf({ 0: 104, 10: 122, 40: 122, 192: 122, 220: 122, 238: 104, 266: 106 });

/** An open jar nearly full of sauce, standing on the origin: 244 wide and 266 high. */
export const SauceJar = stamp(({ colour, ribbon }: { colour: string; ribbon: string }) => (
  <g>
    <Glassware profile={OPEN_JAR} contents={{ colour, level: 206, clear: true }} />
    <g fill="none" stroke={ribbon} stroke-width={6}>
      <path d={curve(arc(107, 0, 180, [0, -242]))} />
      <path d="M-30-191C-90-226-96-172-30-191 26-226 36-170-30-191Q-56-160-52-124M-30-191Q-6-164-12-132" />
    </g>
  </g>
));
