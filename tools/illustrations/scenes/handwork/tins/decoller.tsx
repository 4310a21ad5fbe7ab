import type { VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { darken } from "../../../kit/colour";
import { add } from "../../../kit/maths";
import { taper } from "../../../kit/paths";
import { arc, onEllipse } from "../../../kit/projection";
import { PARING_KNIFE } from "../../../utensils/knives";
import type { SceneProps } from "../../scene";
import { bodyColour } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { Cut } from "../cutting/cut";

/** Round the tin, in degrees. */
const [START, BLADE] = [172, 292];

function Loosening(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const { at, halfWidth } = top;
  return (
    <g>
      {art}
      <path
        d={taper(arc(halfWidth, START, BLADE, at), 13, 5)}
        fill={darken(bodyColour(props), 0.5)}
      />
      <Arrow along={arc(halfWidth * 0.7, BLADE + 30, BLADE + 170, add(at, [0, -16]))} />
      <Cut tool={PARING_KNIFE} on={onEllipse(halfWidth - 8, BLADE, at)} slant={-48} reach={22} />
    </g>
  );
}

export default atTheBench(Loosening);
