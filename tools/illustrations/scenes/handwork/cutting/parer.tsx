import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import { lerp, sample } from "../../../kit/maths";
import { taper } from "../../../kit/paths";
import { pointOn } from "../../../kit/surface";
import { CHEF_KNIFE } from "../../../utensils/knives";
import type { SceneProps } from "../../scene";
import { bodyColour } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { Touching } from "../hands";
import { Cut } from "./cut";

/** How far along the near edge the blade has got, from -1 to 1. */
const REACHED = 0.2;

function Trimming(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const slit = sample(5, (share) => pointOn(top, [lerp(-1.08, REACHED, share), 1]));
  return (
    <g>
      {art}
      <path d={taper(slit, 8, 7)} fill={darken(bodyColour(props), 0.42)} />
      <Touching pose="point" at={pointOn(top, [-0.55, -0.2])} turn={14} mirror />
      <Cut tool={CHEF_KNIFE} on={pointOn(top, [REACHED, 1])} reach={60} />
    </g>
  );
}

export default atTheBench(Trimming);
