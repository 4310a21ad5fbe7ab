import type { VNode } from "preact";
import { add } from "../../../kit/maths";
import { pointOn } from "../../../kit/surface";
import { DIPPING_FORK } from "../../../utensils/dipping-fork";
import type { SceneProps } from "../../scene";
import { atTheBench, onBench, partlyLaid, partWay } from "../bench";
import { Motion, Working } from "../hands";

function SlidingOff(props: SceneProps): VNode {
  const progress = partWay(props, 0.6);
  const { art, top } = onBench(partlyLaid(props, progress), progress);
  const heel = add(pointOn(top, [1, 0]), [30, 14]);
  return (
    <g>
      {art}
      <Working tool={DIPPING_FORK} on={heel} slant={-12} />
      <Motion from={add(heel, [20, 80])} by={[150, -20]} />
    </g>
  );
}

export default atTheBench(SlidingOff);
