import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { levelFigure } from "../figures";
import type { DrawnLayer } from "../layers";
import { CALISSON, Calisson } from "./calisson";
import { isCoated } from "./coats";

function drawPiece(layers: readonly DrawnLayer[]): Figure {
  const footprint = round(CALISSON.halfLength, { halfDepth: CALISSON.halfWidth * 1.3 });
  return levelFigure(<Calisson facing={-20} iced={isCoated(layers)} />, footprint, CALISSON.height);
}

export default batchOf({ drawPiece, columns: 3, rows: 4 });
