import type { Box } from "../../../figure";
import { movedFigure } from "../../../figure";
import { SHADOW } from "../../../kit/colour";
import { Hand } from "../../../kit/hand";
import { Glow } from "../../../kit/light";
import type { Point } from "../../../kit/maths";
import { add, ORIGIN } from "../../../kit/maths";
import { ballFill } from "../../../kit/paint";
import { dot } from "../../../kit/paths";
import { pointOn } from "../../../kit/surface";
import { Piping } from "../../../utensils/piping-bag";
import { applying, stage } from "../../stage";
import { isForm, lastLayer, pieceOf, uses } from "../../step-facts";
import { atTheBench } from "../bench";
import { sizedAt } from "../close-up";

const HELD: Point = [430, 580];
const OTHERS: Box = { centre: [380, 240], width: 600, height: 270 };

export default atTheBench((props) => {
  const { colour } = lastLayer(props);
  const empty = applying(props, 0);
  const piece = pieceOf(empty);
  const held =
    piece && movedFigure(sizedAt(piece, ORIGIN, isForm(props, "éclairs") ? 220 : 135), HELD);
  const hole = held ? add(pointOn(held.footprint, [0.68, 0.2]), [0, -held.height * 0.35]) : HELD;
  return (
    <>
      {stage(empty, OTHERS).art}
      <Glow at={add(HELD, [30, 150])} rx={240} ry={50} colour={SHADOW} opacity={0.25} />
      <Hand pose="cupped" at={add(HELD, [-44, 18])} turn={-16} scale={1.1} mirror />
      {held?.art}
      <path
        d={dot(hole, 17, 20)}
        fill={ballFill(colour)}
        stroke={SHADOW}
        stroke-opacity={0.35}
        stroke-width={3}
      />
      <Piping
        on={hole}
        lean={62}
        scale={1}
        colour={colour}
        nozzle={uses(props, "douille-unie") ? "plain" : "filling"}
      />
    </>
  );
});
