import type { VNode } from "preact";
import type { Box } from "../../../figure";
import { Dust } from "../../../forms/mixtures/falling";
import type { Point } from "../../../kit/maths";
import { add } from "../../../kit/maths";
import { InStrainer } from "../../mixing/straining";
import { plainMixture } from "../../plain-mixtures";
import type { SceneProps } from "../../scene";
import { applying, stage } from "../../stage";
import { lastLayer } from "../../step-facts";
import { atTheBench, partWay } from "../bench";
import { Motion } from "../hands";

const UNDER_THE_SIEVE: Box = { centre: [470, 510], width: 820, height: 420 };
const DROP = 170;
const HIGHEST = 280;

function Dusting(props: SceneProps): VNode {
  const { colour } = lastLayer(props);
  const { art, workPoint } = stage(applying(props, partWay(props, 0.85)), UNDER_THE_SIEVE);
  const basket: Point = [workPoint[0], Math.max(HIGHEST, workPoint[1] - DROP)];
  return (
    <g>
      {art}
      <Dust
        from={add(basket, [0, -30])}
        to={[basket[0], basket[1] + DROP]}
        colour={colour}
        width={120}
        spread={230}
      />
      <InStrainer {...props} subject={plainMixture("poudre", colour)} at={basket} scale={0.62} />
      <Motion from={add(basket, [-320, -100])} by={[100, 0]} bow={-8} bothWays />
    </g>
  );
}

export default atTheBench(Dusting);
