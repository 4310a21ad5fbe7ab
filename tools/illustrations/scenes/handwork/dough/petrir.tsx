import type { VNode } from "preact";
import { At } from "../../../kit/at";
import { Hand } from "../../../kit/hand";
import { add } from "../../../kit/maths";
import { pointOn } from "../../../kit/surface";
import { Dipped } from "../../dipped";
import { Churning } from "../../mixing/churning";
import type { SceneProps } from "../../scene";
import { bodyColour, isForm, layersOf } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { BothHands, Motion, Touching } from "../hands";
import { PressedDough } from "./pressed-dough";

function InBowl(props: SceneProps): VNode {
  const { art, top, rim } = onBench(props);
  const hollow = add(pointOn(top, [0.12, 0]), [0, 6]);
  return (
    <g>
      {art}
      <Dipped at={hollow} radius={82} colour={bodyColour(props)}>
        <Hand pose="fist" at={add(hollow, [10, -20])} turn={-58} />
      </Dipped>
      {rim && <Touching pose="pinch" at={pointOn(rim, [-0.98, 0.2])} turn={4} mirror />}
      <Motion from={add(hollow, [-60, -230])} by={[-50, 110]} />
    </g>
  );
}

/** The test of a kneaded dough: it stretches without tearing. */
function Stretched(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  return (
    <g>
      {art}
      <BothHands
        pose="pinch"
        left={pointOn(top, [-1.05, 0])}
        right={pointOn(top, [1.05, 0])}
        turn={-20}
      />
      <Motion from={pointOn(top, [-0.4, 0])} by={[top.halfWidth * 0.8, 0]} bothWays />
    </g>
  );
}

function Kneading(props: SceneProps): VNode {
  if (props.place.name === "robot") return <Churning {...props} beater="hook" />;
  if (props.place.kind === "vessel") return <InBowl {...props} />;
  if (isForm(props, "voile")) return <Stretched {...props} />;
  return (
    <At at={[520, 460]} scale={1.1}>
      <PressedDough state="kneaded" layers={layersOf(props)} />
      <Touching pose="hold" at={[-226, -66]} turn={8} scale={0.88} mirror />
    </At>
  );
}

export default atTheBench(Kneading);
