import type { VNode } from "preact";
import { add } from "../../../kit/maths";
import type { SceneProps } from "../../scene";
import { bodyColour } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { BothHands } from "../hands";
import { Shower } from "../shower";

function RubbingIn(props: SceneProps): VNode {
  const { art, top } = onBench(props);
  const colour = bodyColour(props);
  const left = add(top.at, [-105, -105]);
  const right = add(top.at, [105, -125]);
  return (
    <>
      {art}
      {[left, right].map((from) => (
        <Shower
          from={from}
          to={[from[0], top.at[1] + 10]}
          spread={60}
          colour={colour}
          grain={5}
          count={46}
        />
      ))}
      <BothHands pose="pinch" left={left} right={right} turn={4} />
    </>
  );
}

export default atTheBench(RubbingIn, { none: "cul-de-poule" });
