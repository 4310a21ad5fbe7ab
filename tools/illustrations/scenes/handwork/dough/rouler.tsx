import { add, polar, scaled } from "../../../kit/maths";
import { project } from "../../../kit/projection";
import type { Scene } from "../../scene";
import { Bench, isForm, onBench } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Palms, Touching } from "../hands";

/** Narrower than this, a piece is rolled under one hand. */
const TWO_HANDS = 190;

export default {
  draw: (props) => {
    const { art, top, workPoint } = onBench(closeUp(props));
    const across = project(polar(150, top.turn));
    const palm = add(workPoint, [0, -112]);
    return (
      <Bench {...props}>
        {art}
        {top.halfWidth > TWO_HANDS ? (
          <Palms left={add(palm, scaled(across, -1))} right={add(palm, across)} />
        ) : (
          <Touching pose="flat" at={add(palm, [50, 0])} turn={118} scale={0.86} mirror />
        )}
        <Motion
          from={[790, 590]}
          by={[20, 96]}
          bothWays={!isForm(props, "roulé", "croissants", "pains au chocolat", "cigarettes")}
        />
      </Bench>
    );
  },
} satisfies Scene;
