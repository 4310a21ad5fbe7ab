import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { inTurn, shapeOf } from "../../kit/variants";
import { batchOf } from "../batch";
import { levelFigure } from "../figures";
import { type DrawnLayer, hasLayer } from "../layers";
import { BLOCK_HALF, Block, type BlockFinish } from "./block";
import { outerColour } from "./coats";
import { SunkHazelnut } from "./set-nuts";

const HEIGHTS: Record<BlockFinish, number> = { cut: 64, glossy: 62, sugared: 72, powdered: 104 };

function finishOf(layers: readonly DrawnLayer[]): BlockFinish {
  if (hasLayer(layers, "sucre")) return "sugared";
  if (hasLayer(layers, "blanc")) return "powdered";
  return hasLayer(layers, "noisettes") ? "cut" : "glossy";
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const finish = finishOf(layers);
  const height = HEIGHTS[finish];
  const art = (
    <g>
      <Block
        colour={outerColour(layers)}
        finish={finish}
        height={height}
        facing={inTurn([28, 40, 62], variant)}
      />
      {hasLayer(layers, "noisettes") && (
        <SunkHazelnut at={[0, -height]} shape={shapeOf(variant)} scale={1.4} />
      )}
    </g>
  );
  return levelFigure(art, round(BLOCK_HALF * Math.SQRT2), height);
}

export default batchOf({ drawPiece, columns: 4, rows: 3 });
