import type { VNode } from "preact";
import { Dust } from "../../../forms/mixtures/falling";
import { add } from "../../../kit/maths";
import { pastryBrush } from "../../../utensils/pastry-brush";
import { COLOURS } from "../../../vocabulary/colours";
import type { SceneProps } from "../../scene";
import { atTheBench, onBench } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Working } from "../hands";

function BrushingOff(props: SceneProps): VNode {
  const { art, top } = onBench(closeUp(props));
  return (
    <g>
      {art}
      <Dust
        from={add(top.at, [-40, 16])}
        to={add(top.at, [-220, 70])}
        colour={COLOURS.blanc}
        width={10}
        spread={70}
      />
      <Working tool={pastryBrush()} on={add(top.at, [24, 14])} slant={-26} />
      <Motion from={add(top.at, [-90, -70])} by={[-140, 20]} bow={20} />
    </g>
  );
}

export default atTheBench(BrushingOff);
