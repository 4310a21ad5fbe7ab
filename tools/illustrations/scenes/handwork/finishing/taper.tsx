import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { SHADOW } from "../../../kit/colour";
import { Soft } from "../../../kit/light";
import { add } from "../../../kit/maths";
import { pathOf, pointOn, raised } from "../../../kit/surface";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { atTheBench } from "../bench";
import { BothHands, Motion } from "../hands";

const BETWEEN_THE_HANDS: Box = { centre: [540, 380], width: 800, height: 440 };
const LIFT = 56;

function Rapping(props: SceneProps): VNode {
  const { art, footprint } = stage(props, BETWEEN_THE_HANDS);
  return (
    <g>
      <Soft blur={14}>
        <path d={pathOf(raised(footprint, -LIFT))} fill={SHADOW} fill-opacity={0.25} />
      </Soft>
      {art}
      <BothHands
        pose="pinch"
        left={pointOn(footprint, [-0.98, 0.2])}
        right={pointOn(footprint, [0.98, 0.2])}
      />
      {[-0.6, 0.6].map((across) => (
        <Motion from={add(pointOn(footprint, [across, 1]), [0, 26])} by={[0, 84]} />
      ))}
    </g>
  );
}

export default atTheBench(Rapping, { solid: "plaque" });
