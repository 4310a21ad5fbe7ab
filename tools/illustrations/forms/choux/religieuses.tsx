import type { Figure } from "../../figure";
import { onEllipse } from "../../kit/projection";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { coloursOf, type DrawnLayer, splitBody, Toppings } from "../layers";
import { CHOU_RADIUS } from "./chou";
import { RELIGIEUSE_HEIGHT, RELIGIEUSE_NECK, Religieuse } from "./religieuse";

const TOP = round(40, { at: [0, -175], dome: 20 });

function drawPiece(layers: readonly DrawnLayer[], variant: number): Figure {
  const [body, ...above] = splitBody(layers, "doré");
  const [icing, collar] = coloursOf(above);
  const art = (
    <g>
      <Religieuse
        variant={variant % 2}
        colour={body.colour}
        icing={icing?.colour}
        collar={collar?.colour}
      />
      <Toppings layers={above} surface={TOP} variant={variant} />
    </g>
  );
  return {
    art,
    footprint: round(CHOU_RADIUS * 1.15),
    height: RELIGIEUSE_HEIGHT,
    top: TOP,
    workPoint: onEllipse(58, 10, RELIGIEUSE_NECK),
  };
}

export default batchOf({ drawPiece, columns: 3, rows: 1 });
