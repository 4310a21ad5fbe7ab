import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { BALL_CENTRE, RolledBall } from "../../../forms/sweets/rolled-ball";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import { type Point, scaled } from "../../../kit/maths";
import { pointOn } from "../../../kit/surface";
import { heapedSpoon } from "../../../utensils/heaped-spoon";
import { Wielding } from "../../../utensils/tool";
import { WATER } from "../../plain-mixtures";
import type { SceneProps } from "../../scene";
import { stage } from "../../stage";
import { bodyColour } from "../../step-facts";
import { atTheBench } from "../bench";

const BOWL: Box = { centre: [500, 500], width: 700, height: 470 };
const FINGERTIPS: Point = [640, 330];

function BallTest(props: SceneProps): VNode {
  const colour = bodyColour(props);
  const { art, top } = stage({ ...props, subject: WATER }, BOWL);
  return (
    <g>
      {art}
      <At at={pointOn(top, [-0.05, 0.2])} mirror>
        <Wielding tool={heapedSpoon(colour)} on={[0, 0]} slant={-36} />
      </At>
      <Hand pose="hold" at={FINGERTIPS} turn={10} scale={1.05}>
        <At at={[0, 8]} scale={0.72}>
          <RolledBall at={scaled(BALL_CENTRE, -1)} colour={colour} shape={0} glossy={false} />
        </At>
      </Hand>
    </g>
  );
}

export default atTheBench(BallTest, { mixture: "bol" });
