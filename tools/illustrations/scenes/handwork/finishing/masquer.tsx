import type { VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { add, polar } from "../../../kit/maths";
import { arc } from "../../../kit/projection";
import { pointOn } from "../../../kit/surface";
import { paletteKnife } from "../../../utensils/palette-knife";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { atTheBench, onBench } from "../bench";

/** The blade stays upright against the side, and the cake turns. */
function Smoothing(props: SceneProps): VNode {
  const { art, top, footprint } = onBench(props);
  return (
    <g>
      {art}
      <Wielding
        tool={paletteKnife()}
        on={add(pointOn(top, polar(1.04, 42)), [0, 66])}
        slant={-80}
      />
      <Arrow along={arc(top.halfWidth + 70, 135, 75, footprint.at)} />
    </g>
  );
}

export default atTheBench(Smoothing);
