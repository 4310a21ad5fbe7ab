import type { VNode } from "preact";
import { add, towards } from "../../../kit/maths";
import { wallFill } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { heapedSpoon } from "../../../utensils/heaped-spoon";
import { TABLE_FORK } from "../../../utensils/stirrers";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { bodyColour, isForm, lastLayer, pieceOf, uses } from "../../step-facts";
import { atTheBench, onBench, partlyLaid, partWay } from "../bench";
import { FillingBag } from "./filling-bag";

function Spooning(props: SceneProps): VNode {
  const { name, kind } = lastLayer(props);
  const isMixedIn = kind === "topping" && pieceOf(props) !== undefined;
  const colour = isMixedIn ? bodyColour(props) : lastLayer(props).colour;
  const progress = partWay(props, 0.55);
  const { art, workPoint } = onBench(isMixedIn ? partlyLaid(props, progress) : props, progress);
  const isThread = isForm(props, "cage", "fils") || name.startsWith("filets");
  const tip = add(workPoint, [34, isThread ? -110 : -74]);
  const lip = add(tip, [-34, 22]);
  return (
    <g>
      {art}
      <path
        d={taper(
          [lip, towards(lip, workPoint, 0.6), workPoint],
          isThread ? 3 : 12,
          isThread ? 5 : 30,
        )}
        fill={wallFill(colour)}
      />
      <Wielding
        tool={uses(props, "fourchette") ? TABLE_FORK : heapedSpoon(colour)}
        on={tip}
        slant={-22}
      />
    </g>
  );
}

export default atTheBench((props) =>
  uses(props, "poche-a-douille", "cornet-en-papier") ? (
    <FillingBag {...props} />
  ) : (
    <Spooning {...props} />
  ),
);
