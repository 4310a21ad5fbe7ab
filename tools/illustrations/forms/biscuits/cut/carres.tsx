import type { Figure } from "../../../figure";
import { rectangular } from "../../../kit/surface";
import { batchOf } from "../../batch";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import { cutPiece } from "./cut-piece";
import { Dab } from "./dab";

const FOOTPRINT = rectangular(92, 90);

/** A second colour is a spoonful. */
function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "blond");
  const [second] = coloursOf(above);
  const filling = second && <Dab colour={second.colour} />;
  return cutPiece({
    look: { shape: "square", thickness: 11 },
    footprint: FOOTPRINT,
    body,
    above,
    variant,
    filling,
  });
}

export default batchOf({ drawPiece, columns: 3, rows: 2 });
