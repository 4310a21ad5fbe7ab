import { add } from "../../../kit/maths";
import { PARING_KNIFE } from "../../../utensils/knives";
import { SCISSORS } from "../../../utensils/scissors";
import { TABLE_FORK } from "../../../utensils/stirrers";
import type { Scene } from "../../scene";
import { Bench, byUtensil, lastLayer, onBench, uses } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Working } from "../hands";
import { Dividing } from "./cut";

export default {
  draw: (props) => {
    const isMarked = lastLayer(props).kind === "topping";
    const { art, workPoint } = onBench(closeUp(props), isMarked ? 0.7 : 1);
    const tool = byUtensil(props, { fourchette: TABLE_FORK, ciseaux: SCISSORS }) ?? PARING_KNIFE;
    return (
      <Bench {...props}>
        {art}
        {uses(props, "corne") ? (
          <Dividing on={workPoint} palette={props.palette} />
        ) : (
          <Working tool={tool} on={workPoint} slant={-40} />
        )}
        <Motion from={add(workPoint, [30, 60])} by={[170, 20]} bow={-22} />
      </Bench>
    );
  },
} satisfies Scene;
