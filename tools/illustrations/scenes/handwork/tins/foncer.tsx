import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { add, polar } from "../../../kit/maths";
import { pointOn, raised } from "../../../kit/surface";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { bodyColour, isForm } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { BothHands, Motion, Touching } from "../hands";
import { Overhang } from "./overhang";

const TART_BOX: Box = { centre: [520, 480], width: 700, height: 430 };

function Lining(props: SceneProps): VNode {
  const { art, footprint, height } = stage(props, TART_BOX);
  const rim = raised(footprint, height);
  return (
    <g>
      {art}
      <Overhang rim={rim} colour={bodyColour(props)} from={5} to={305} />
      <Touching pose="pinch" at={pointOn(rim, polar(1.06, 205))} mirror />
      <Touching pose="point" at={add(pointOn(rim, polar(0.86, -42)), [0, height * 0.6])} />
      <Motion from={pointOn(rim, [0.36, -1.3])} by={[0, 120]} />
    </g>
  );
}

function LiningSmallRings(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  return (
    <g>
      {art}
      <BothHands pose="point" left={pointOn(top, [-0.7, 0])} right={pointOn(top, [0.7, 0])} />
    </g>
  );
}

export default atTheBench((props) =>
  isForm(props, "tartelettes") ? <LiningSmallRings {...props} /> : <Lining {...props} />,
);
