import type { Figure } from "../../figure";
import { batchOf } from "../batch";
import type { SolidForm } from "../form";
import { colourLayer, type DrawnLayer } from "../layers";

/** A batch leaves out the pieces that its first layer has not reached, so the dishes count as one. */
const DISH_LAYER = colourLayer("blanc");

/** A form served in several dishes, which stand empty until their turn comes. */
export function servingsOf(
  drawServing: (layers: readonly DrawnLayer[]) => Figure,
  layout: { columns: number; rows: number },
): SolidForm {
  const batch = batchOf({ ...layout, drawPiece: (layers) => drawServing(layers.slice(1)) });
  return {
    kind: "solid",
    usualPlace: "plan de travail",
    drawPiece: drawServing,
    draw: (props) => batch.draw({ ...props, layers: [DISH_LAYER, ...props.layers] }),
  };
}
