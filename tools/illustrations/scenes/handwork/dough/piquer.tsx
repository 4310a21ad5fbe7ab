import { add } from "../../../kit/maths";
import { SKEWER } from "../../../utensils/skewer";
import { TABLE_FORK } from "../../../utensils/stirrers";
import type { Scene } from "../../scene";
import { Bench, lastLayer, onBench, uses } from "../bench";
import { Motion, Working } from "../hands";

export default {
  draw: (props) => {
    const { art, workPoint } = onBench(props, lastLayer(props).name === "trous" ? 0.75 : 1);
    return (
      <Bench {...props}>
        {art}
        <Working
          tool={uses(props, "pique-en-bois") ? SKEWER : TABLE_FORK}
          on={workPoint}
          slant={-46}
        />
        <Motion from={add(workPoint, [-80, -190])} by={[0, 110]} bothWays />
      </Bench>
    );
  },
} satisfies Scene;
