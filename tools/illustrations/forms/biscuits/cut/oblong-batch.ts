import type { Figure } from "../../../figure";
import { rectangular } from "../../../kit/surface";
import { batchOf } from "../../batch";
import type { SolidForm } from "../../form";
import { type DrawnLayer, splitBody } from "../../layers";
import type { Look } from "./cut-biscuit";
import { cutPiece } from "./cut-piece";

const FACE = rectangular(106, 64);
/** Thick ones need room, or each row hides the next. */
const FOOTPRINT = rectangular(106, 82);

/** A tray of pieces cut from a sheet with a knife or a wheel. */
export function oblongBatch(
  lookOf: (layers: readonly DrawnLayer[]) => Omit<Look, "colour"> & Partial<Look>,
): SolidForm {
  function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
    const [body, ...above] = splitBody(layers, "blond");
    const piece = cutPiece({ look: lookOf(layers), footprint: FACE, body, above, variant });
    return { ...piece, footprint: FOOTPRINT };
  }
  return batchOf({ drawPiece, columns: 3, rows: 3 });
}
