import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { levelFigure } from "../figures";
import { type DrawnLayer, hasLayer, Toppings } from "../layers";
import { isCoated, outerColour } from "./coats";
import { CoconutRock, FlakyRock, NuttyRock } from "./rocks";

const RADIUS = 86;

function Rock({ layers, variant }: { layers: readonly DrawnLayer[]; variant: number }): VNode {
  const look = { colour: outerColour(layers), shape: variant % 3 };
  if (isCoated(layers)) return <NuttyRock {...look} />;
  if (hasLayer(layers, "noix de coco")) return <CoconutRock {...look} height={124} />;
  if (hasLayer(layers, "blanc")) return <CoconutRock {...look} height={80} />;
  return (
    <g>
      <FlakyRock {...look} />
      <Toppings
        layers={layers}
        surface={round(70, { at: [0, -24], dome: 50, scale: 0.7 })}
        variant={variant}
      />
    </g>
  );
}

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  return levelFigure(<Rock layers={layers} variant={variant} />, round(RADIUS), 110);
}

export default batchOf({ drawPiece, columns: 4, rows: 3 });
