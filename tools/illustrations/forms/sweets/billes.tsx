import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { shapeOf } from "../../kit/variants";
import { COLOURS } from "../../vocabulary/colours";
import { batchOf } from "../batch";
import { levelFigure } from "../figures";
import { type DrawnLayer, hasLayer, Toppings } from "../layers";
import { isCoated, outerColour } from "./coats";
import { BALL_CENTRE, BALL_RADIUS, RolledBall, Truffle } from "./rolled-ball";

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const shape = shapeOf(variant);
  const crown = round(BALL_RADIUS * 0.85, { at: BALL_CENTRE, dome: 44 });
  const art = hasLayer(layers, "cacao en poudre") ? (
    <Truffle colour={COLOURS.cacao} shape={shape} />
  ) : (
    <g>
      <RolledBall colour={outerColour(layers)} shape={shape} glossy={isCoated(layers)} />
      <Toppings layers={layers} surface={crown} variant={variant} />
    </g>
  );
  return levelFigure(art, round(BALL_RADIUS), 110);
}

export default batchOf({ drawPiece, columns: 4, rows: 3 });
