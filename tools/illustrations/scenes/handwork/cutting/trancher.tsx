import type { VNode } from "preact";
import { movedFigure } from "../../../figure";
import { drawLog, END_ON } from "../../../forms/doughs/boudin";
import { At } from "../../../kit/at";
import { SHADOW } from "../../../kit/colour";
import type { Point } from "../../../kit/maths";
import { add, pointAt } from "../../../kit/maths";
import { clip } from "../../../kit/paint";
import { polygon, taper } from "../../../kit/paths";
import { arc, onEllipse } from "../../../kit/projection";
import type { Surface } from "../../../kit/surface";
import { HEIGHT, WIDTH } from "../../../kit/svg";
import { SERRATED_KNIFE } from "../../../utensils/knives";
import { Wielding } from "../../../utensils/tool";
import type { SceneProps } from "../../scene";
import { isForm, layersOf, pieceOf } from "../../step-facts";
import { aloneOf, atTheBench, onBench, showing } from "../bench";
import { closeUp } from "../close-up";
import { Motion } from "../hands";
import { Cut } from "./cut";

/** Level, through the near side of a round cake, to split it into layers. */
function Splitting({ top, drop }: { top: Surface; drop: number }): VNode {
  const slit = arc(top.halfWidth, 5, 175, add(top.at, [0, drop]));
  const entry = onEllipse(top.halfWidth, 62, add(top.at, [0, drop]));
  const outside = polygon([
    ...slit,
    [0, HEIGHT],
    [WIDTH, HEIGHT],
    [WIDTH, 0],
    [pointAt(slit, 0)[0], 0],
  ]);
  return (
    <g>
      <path d={taper(slit, 6, 2)} fill={SHADOW} fill-opacity={0.55} />
      <g clip-path={clip(outside)}>
        <Wielding tool={SERRATED_KNIFE} on={add(entry, [0, 8])} slant={-16} />
      </g>
      <Motion from={add(entry, [-40, 96])} by={[210, -58]} bothWays />
    </g>
  );
}

function Sawing({ on }: { on: Point }): VNode {
  return (
    <g>
      <Cut tool={SERRATED_KNIFE} on={on} slant={-20} />
      <Motion from={add(on, [-30, -100])} by={[200, -70]} bothWays />
    </g>
  );
}

/** A log is turned so that the blade crosses it. */
function crosswise(props: SceneProps): SceneProps {
  if (isForm(props, "boudin"))
    return showing(props, movedFigure(drawLog(layersOf(props), END_ON), [-30, 56]));
  if (!isForm(props, "roulé", "pain")) return closeUp(props);
  const roll = aloneOf(props);
  return showing(props, {
    ...roll,
    art: <At mirror>{roll.art}</At>,
    workPoint: [110, -roll.height * 0.5],
  });
}

export default atTheBench((props) => {
  const { art, top, workPoint } = onBench(crosswise(props));
  return (
    <>
      {art}
      {isForm(props, "gâteau", "couronne de choux") ? (
        <Splitting top={top} drop={isForm(props, "gâteau") ? 46 : 8} />
      ) : (
        <Sawing on={pieceOf(props) ? top.at : workPoint} />
      )}
    </>
  );
});
