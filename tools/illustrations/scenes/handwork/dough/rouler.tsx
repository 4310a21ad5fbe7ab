import { movedFigure } from "../../../figure";
import { drawRolledOut } from "../../../forms/doughs/rolled-out";
import { coloursOf } from "../../../forms/layers";
import { add, polar, scaled } from "../../../kit/maths";
import { project } from "../../../kit/projection";
import { rectangular } from "../../../kit/surface";
import type { Scene, SceneProps } from "../../scene";
import { aloneOf, Bench, isForm, onBench, showing } from "../bench";
import { closeUp } from "../close-up";
import { Motion, Palms, Touching } from "../hands";

/** Narrower than this, a piece is rolled under one hand. */
const TWO_HANDS = 190;

/** A filled sheet, half of which is already in the roll. */
function halfRolled(props: SceneProps): SceneProps {
  const layers = props.subject?.layers ?? [];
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

export default {
  draw: (props) => {
    const { art, top, workPoint } = onBench(closeUp(halfRolled(props)));
    const across = project(polar(150, top.turn));
    const palm = add(workPoint, [0, -112]);
    return (
      <Bench {...props}>
        {art}
        {top.halfWidth > TWO_HANDS ? (
          <Palms left={add(palm, scaled(across, -1))} right={add(palm, across)} />
        ) : (
          <Touching pose="flat" at={add(palm, [50, 0])} turn={118} scale={0.86} mirror />
        )}
        <Motion
          from={[930, 560]}
          by={[20, 96]}
          bothWays={!isForm(props, "roulé", "croissants", "pains au chocolat", "cigarettes")}
        />
      </Bench>
    );
  },
} satisfies Scene;
