import { movedFigure } from "../../../figure";
import { DoughSlab, handMade } from "../../../forms/doughs/dough-slab";
import { drawRolledOut } from "../../../forms/doughs/rolled-out";
import { coloursOf } from "../../../forms/layers";
import { At } from "../../../kit/at";
import type { Point } from "../../../kit/maths";
import { add, polar, scaled } from "../../../kit/maths";
import { project } from "../../../kit/projection";
import { rectangular } from "../../../kit/surface";
import type { FormName } from "../../../vocabulary/forms";
import type { SceneProps } from "../../scene";
import { bodyColour, isForm, layersOf, pieceOf } from "../../step-facts";
import { aloneOf, atTheBench, onBench, showing } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Palms, Touching } from "../hands";
import { Curling } from "./curling";

/** Narrower than this, a piece is rolled under one hand. */
const TWO_HANDS = 190;

/** A filled sheet, half of which is already in the roll. */
function halfRolled(props: SceneProps): SceneProps {
  const layers = layersOf(props);
  if (!isForm(props, "boudin") || coloursOf(layers).length < 2) return props;
  const roll = movedFigure(aloneOf(props), [-30, -50], 0.8);
  const sheet = drawRolledOut(layers, rectangular(290, 190, { turn: roll.footprint.turn }), 12);
  const art = (
    <g>
      {movedFigure(sheet, [30, 50]).art}
      {roll.art}
    </g>
  );
  return showing(props, { ...roll, art, footprint: rectangular(380, 300) });
}

/** The end that is not yet in the roll, seen from above. */
const TAILS: Partial<Record<FormName, Point[]>> = {
  croissants: [
    [-90, 0],
    [90, 0],
    [10, 330],
  ],
  "pains au chocolat": [
    [-40, -150],
    [330, -30],
    [290, 250],
    [-80, 130],
  ],
};

export default atTheBench((props) => {
  if (isForm(props, "cigarettes")) {
    return <Curling {...props} />;
  }
  const rolling = halfRolled(props);
  const { art, top, workPoint } = onBench(closeUp(rolling));
  const across = project(polar(150, top.turn));
  const palm = add(workPoint, [0, -100]);
  const tail = props.subject && TAILS[props.subject.name];
  const isOneWay = rolling !== props || isForm(props, "roulé", "croissants", "pains au chocolat");
  return (
    <>
      {tail && (
        <At at={add(top.at, [0, 40])}>
          <DoughSlab outline={handMade(tail, 2)} thickness={12} colour={bodyColour(props)} />
        </At>
      )}
      {art}
      {top.halfWidth > TWO_HANDS ? (
        <Palms left={add(palm, scaled(across, -1))} right={add(palm, across)} />
      ) : (
        <Touching pose="flat" at={add(palm, [50, 0])} turn={118} scale={0.86} mirror />
      )}
      <Motion
        from={pieceOf(props) ? [220, 560] : [640, 590]}
        by={isForm(props, "pains au chocolat") ? [110, 50] : [20, 100]}
        bothWays={!isOneWay}
      />
    </>
  );
});
