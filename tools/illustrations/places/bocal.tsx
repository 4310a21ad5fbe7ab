import { At } from "../kit/at";
import { dim, lighten } from "../kit/colour";
import { STEEL } from "../kit/paint";
import { curve, dot } from "../kit/paths";
import { arc } from "../kit/projection";
import { GlassRod, glasswareOf } from "./glassware";

const [RADIUS, JAR_HEIGHT] = [190, 320];
const RUBBER = "#df7a3a";
const WIRE = `${curve(arc(RADIUS + 5, 0, 180, [0, 34 - JAR_HEIGHT]))}M-22-190-30-128Q0-104 30-128L22-190M-14-190V-160H14V-190`;

// A preserving jar, its lid swung open on the wire.
export default glasswareOf({
  radius: RADIUS,
  footRadius: RADIUS + 8,
  height: JAR_HEIGHT,
  Behind: () => (
    <At at={[-RADIUS - 84, -JAR_HEIGHT + 172]} turn={20}>
      <path
        d={dot([0, 0], 70, 176)}
        fill="#e9f1f1"
        fill-opacity={0.5}
        stroke={RUBBER}
        stroke-width={17}
      />
      <GlassRod d={dot([-9, 0], 58, 158) + dot([-16, 0], 36, 110)} width={9} />
    </At>
  ),
  markings: (
    <g fill="none">
      <GlassRod d={curve(arc(RADIUS + 2, 0, 180, [0, 18 - JAR_HEIGHT]))} width={12} />
      <path d={WIRE} stroke={dim(STEEL, 0.35)} stroke-width={7} />
      <path d={WIRE} transform="translate(-1 -1)" stroke={lighten(STEEL, 0.7)} stroke-width={2.5} />
    </g>
  ),
});
