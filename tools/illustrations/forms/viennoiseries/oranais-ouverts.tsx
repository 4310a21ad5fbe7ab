import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { coloursOf, type DrawnLayer, isApplied } from "../layers";
import { bakeOf } from "./bake";
import { garnished } from "./garnished";
import { OpenSquare } from "./oranais";

const FOOTPRINT = round(300, { halfDepth: 220 });
const TOP = round(220, { halfDepth: 130, at: [0, -44] });

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const art = (
    <OpenSquare
      bake={bakeOf(layers)}
      custard={coloursOf(layers).length > 1}
      apricots={isApplied(layers, "abricots")}
    />
  );
  return garnished(
    { art, footprint: FOOTPRINT, height: 60, top: TOP, scale: 0.6, shows: ["abricots"] },
    layers,
    variant,
  );
}

export default batchOf({ drawPiece, columns: 2, rows: 2 });
