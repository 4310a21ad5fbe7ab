import { add } from "../../../kit/maths";
import { pastryBrush } from "../../../utensils/pastry-brush";
import { lastLayer } from "../../step-facts";
import { atTheBench, onBench, partWay } from "../bench";
import { Motion, Working } from "../hands";

export default atTheBench((props) => {
  const { name, kind, colour } = lastLayer(props);
  const isCoat =
    name === "dorure" ||
    name === "nappage" ||
    name.startsWith("sirop") ||
    (kind === "colour" && props.subject?.layers.length !== 1);
  const { art, workPoint } = onBench(props, isCoat ? partWay(props, 0.6) : 1);
  return (
    <>
      {art}
      <Working
        tool={pastryBrush(props.ingredients[0]?.colour ?? colour)}
        on={add(workPoint, [-6, -4])}
        slant={-38}
      />
      <Motion from={add(workPoint, [-190, -66])} by={[150, -30]} bow={16} bothWays />
    </>
  );
});
