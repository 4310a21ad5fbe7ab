import { DoughRope } from "../../../forms/doughs/dough-rope";
import { add } from "../../../kit/maths";
import { Writing } from "../../../utensils/paper-cone";
import { lastLayer } from "../../step-facts";
import { atTheBench, onBench, partWay } from "../bench";

export default atTheBench((props) => {
  const { colour } = lastLayer(props);
  const { art, workPoint } = onBench(props, partWay(props, 0.6));
  const point = add(workPoint, [26, -36]);
  return (
    <>
      {art}
      <DoughRope
        spine={[add(workPoint, [-50, 8]), workPoint, add(workPoint, [18, -14]), point]}
        width={6}
        colour={colour}
      />
      <Writing on={point} colour={colour} />
    </>
  );
});
