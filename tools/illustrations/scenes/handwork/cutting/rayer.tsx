import type { VNode } from "preact";
import { darken } from "../../../kit/colour";
import type { Point } from "../../../kit/maths";
import { add, polar } from "../../../kit/maths";
import { lit } from "../../../kit/paint";
import { taper } from "../../../kit/paths";
import { PARING_KNIFE, SERRATED_KNIFE } from "../../../utensils/knives";
import { SCISSORS } from "../../../utensils/scissors";
import { TABLE_FORK } from "../../../utensils/stirrers";
import { bodyColour, byUtensil, isForm, lastLayer, uses } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Working } from "../hands";
import { Dividing } from "./cut";

/** Two cuts that cross, which let a ball of dough relax. */
function Incisions({ at, reach, colour }: { at: Point; reach: number; colour: string }): VNode {
  const cuts = (width: number): string =>
    [20, 160]
      .map((angle) =>
        taper(
          [add(at, polar(reach, angle)), add(at, [0, -8]), add(at, polar(-reach, angle))],
          width,
        ),
      )
      .join("");
  return (
    <g>
      <path d={cuts(reach * 0.2)} fill={lit(colour, 0.5)} />
      <path d={cuts(reach * 0.1)} fill={darken(colour, 0.32)} />
    </g>
  );
}

export default atTheBench((props) => {
  const isMarked = lastLayer(props).kind === "topping";
  const { art, top, workPoint } = onBench(closeUp(props), isMarked ? 0.7 : 1);
  const knife = lastLayer(props).name === "vagues" ? SERRATED_KNIFE : PARING_KNIFE;
  const tool = byUtensil(props, { fourchette: TABLE_FORK, ciseaux: SCISSORS }) ?? knife;
  return (
    <>
      {art}
      {isForm(props, "boule") && (
        <Incisions at={workPoint} reach={top.halfWidth * 0.7} colour={bodyColour(props)} />
      )}
      {uses(props, "corne") ? (
        <Dividing on={workPoint} palette={props.palette} />
      ) : (
        <Working tool={tool} on={workPoint} slant={-40} />
      )}
      <Motion from={add(workPoint, [30, 60])} by={[170, 20]} bow={-22} />
    </>
  );
});
