import { lerp, times } from "../kit/maths";
import { curve } from "../kit/paths";
import { arc } from "../kit/projection";
import { GlassRod, glasswareOf } from "./glassware";

const [RADIUS, FOOT_RADIUS, JUG_HEIGHT] = [225, 185, 310];
const HANDLE = "M226-268C330-290 362-230 340-160 324-108 270-78 204-74";
const SPOUT = "M-214-346Q-250-334-284-334-256-300-214-276";

const GRADUATIONS = times(7, (index) => {
  const level = 0.14 + index * 0.11;
  return curve(
    arc(lerp(FOOT_RADIUS, RADIUS, level), 56, index % 2 === 0 ? 76 : 66, [0, -JUG_HEIGHT * level]),
  );
}).join("");

export default glasswareOf({
  radius: RADIUS,
  footRadius: FOOT_RADIUS,
  height: JUG_HEIGHT,
  Behind: () => (
    <g>
      <GlassRod d={HANDLE} width={34} />
      <path d="M-214-346-284-334Q-236-280-216-226Z" fill="#e9f1f1" fill-opacity={0.6} />
      <GlassRod d={SPOUT} width={10} />
    </g>
  ),
  markings: <path d={GRADUATIONS} fill="none" stroke="#c0574c" stroke-width={4} />,
});
