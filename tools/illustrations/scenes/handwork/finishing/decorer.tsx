import { DoughRope } from "../../../forms/doughs/dough-rope";
import { add } from "../../../kit/maths";
import { Writing } from "../../../utensils/paper-cone";
import type { Scene } from "../../scene";
import { Bench, lastLayer, onBench, partWay } from "../bench";

export default {
  draw: (props) => {
    const { colour } = lastLayer(props);
    const { art, workPoint } = onBench(props, partWay(props, 0.6));
    const point = add(workPoint, [26, -36]);
    return (
      <Bench {...props}>
        {art}
        <DoughRope
          spine={[add(workPoint, [-50, 8]), workPoint, add(workPoint, [18, -14]), point]}
          width={6}
          colour={colour}
        />
        <Writing on={point} colour={colour} />
      </Bench>
    );
  },
} satisfies Scene;
