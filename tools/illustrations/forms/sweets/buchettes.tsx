import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { leanOf } from "../../kit/variants";
import { batchOf } from "../batch";
import { levelFigure } from "../figures";
import { type DrawnLayer, hasLayer } from "../layers";
import { isCoated, outerColour } from "./coats";
import { LOG, SmallLog } from "./small-log";

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const unsugared = isCoated(layers) ? "glossy" : "matt";
  const finish = hasLayer(layers, "sucre glace") ? "bark" : unsugared;
  const art = (
    <SmallLog
      colour={outerColour(layers)}
      shape={variant % 3}
      finish={finish}
      turn={leanOf(variant) / 4}
    />
  );
  return levelFigure(art, round(LOG.halfLength, { halfDepth: LOG.thickness }), LOG.thickness * 0.8);
}

export default batchOf({ drawPiece, columns: 3, rows: 4 });
