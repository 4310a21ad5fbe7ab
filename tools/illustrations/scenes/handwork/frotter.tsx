import type { VNode } from "preact";
import { add } from "../../kit/maths";
import { pointOn } from "../../kit/surface";
import type { SceneProps } from "../scene";
import { Cloth } from "../waiting/cloth";
import { atTheBench, onBench } from "./bench";
import { Motion, Touching } from "./hands";

function Rubbing(props: SceneProps): VNode {
  const staged = onBench(props);
  const fold = add(pointOn(staged.footprint, [-0.62, -0.3]), [0, -staged.height]);
  return (
    <g>
      {staged.art}
      <Cloth over={staged} thread={props.palette.thread} />
      <Touching pose="flat" at={fold} turn={14} scale={1} mirror />
      <Motion from={add(fold, [60, -110])} by={[190, -50]} bothWays />
    </g>
  );
}

export default atTheBench(Rubbing);
