import type { VNode } from "preact";
import { Arrow } from "../../../kit/arrow";
import { add } from "../../../kit/maths";
import { arc } from "../../../kit/projection";
import { pointOn } from "../../../kit/surface";
import { offsetSpatula, paletteKnife } from "../../../utensils/palette-knife";
import { TABLESPOON } from "../../../utensils/stirrers";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import type { Staged } from "../../stage";
import { byUtensil, isForm, pieceOf } from "../../step-facts";
import { atTheBench, onBench } from "../bench";
import { closeUp } from "../close-up";
import { BothHands, Touching } from "../hands";
import { Draping } from "./draping";

const THIN = 45;

function Shaping({ props, staged }: { props: SceneProps; staged: Staged }): VNode {
  const { top, workPoint, height } = staged;
  const tool = byUtensil(props, {
    cuillere: TABLESPOON,
    palette: paletteKnife(),
    "spatule-coudee": offsetSpatula(),
  });
  if (tool && !isForm(props, "billes")) return <Wielding tool={tool} on={workPoint} slant={-26} />;
  if (props.place.name === "moule" || isForm(props, "coques retournées", "pompe", "galette")) {
    return (
      <BothHands
        pose="point"
        left={pointOn(top, [-0.55, 0.15])}
        right={pointOn(top, [0.55, 0.15])}
        turn={-8}
      />
    );
  }
  if (isForm(props, "boule", "pain")) {
    return (
      <BothHands
        pose="flat"
        left={pointOn(top, [-1.1, -0.3])}
        right={pointOn(top, [1.1, -0.3])}
        turn={-32}
      />
    );
  }
  if (isForm(props, "boules", "billes", "pâton"))
    return <Touching pose="flat" at={add(workPoint, [64, -30])} turn={-14} scale={1} />;
  const isThin = (pieceOf(props)?.height ?? height) < THIN;
  const reach =
    props.subject?.form.kind === "mixture" || isForm(props, "roses")
      ? 0.6
      : Math.min(0.86, 270 / top.halfWidth);
  return (
    <BothHands
      pose={isThin ? "pinch" : "hold"}
      left={pointOn(top, [-reach, 0.1])}
      right={pointOn(top, [reach, 0.1])}
      turn={isThin ? 0 : 8}
    />
  );
}

export default atTheBench((props) => {
  if (isForm(props, "tuiles")) {
    return <Draping {...props} />;
  }
  const staged = onBench(closeUp(props));
  const { at, halfWidth } = staged.top;
  return (
    <>
      {staged.art}
      <Shaping props={props} staged={staged} />
      {isForm(props, "boule", "boules", "billes", "couronne") && (
        <Arrow along={arc(halfWidth * 1.2, 150, 30, add(at, [0, 60]))} />
      )}
    </>
  );
});
