import { add } from "../../../kit/maths";
import { SKEWER } from "../../../utensils/skewer";
import { TABLE_FORK } from "../../../utensils/stirrers";
import { lastLayer, uses } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { Motion, Working } from "../hands";

export default atTheBench((props) => {
  const { art, workPoint } = onBench(props, lastLayer(props).name === "trous" ? 0.75 : 1);
  return (
    <>
      {art}
      <Working
        tool={uses(props, "pique-en-bois") ? SKEWER : TABLE_FORK}
        on={workPoint}
        slant={-46}
      />
      <Motion from={add(workPoint, [-80, -190])} by={[0, 110]} bothWays />
    </>
  );
});
