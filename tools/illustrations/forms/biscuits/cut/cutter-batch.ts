import type { Figure } from "../../../figure";
import { round } from "../../../kit/surface";
import { batchOf } from "../../batch";
import type { SolidForm } from "../../form";
import { coloursOf, type DrawnLayer, splitBody } from "../../layers";
import { cutPiece } from "./cut-piece";
import type { ShapeName } from "./cutter-shapes";

/** A tray of one fancy shape. A second colour is its icing. */
export function cutterBatch(shape: ShapeName, thickness: number): SolidForm {
  function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
    const [body, ...above] = splitBody(layers, "blond");
    const look = { shape, thickness, icing: coloursOf(above)[0]?.colour };
    const piece = cutPiece({ look, footprint: round(74), body, above, variant });
    // Toppings keep to the middle, while the points reach farther.
    return { ...piece, footprint: round(112) };
  }
  return batchOf({ drawPiece, columns: 3, rows: 2 });
}
