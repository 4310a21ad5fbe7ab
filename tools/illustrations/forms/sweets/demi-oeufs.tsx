import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import type { FormProps, SolidForm } from "../form";
import type { DrawnLayer } from "../layers";
import { EGG_RIM, EggShell } from "./easter-egg";
import { drawMould, Hollow } from "./mould";
import { outerColour, sweetFigure } from "./sweet";

function drawPiece(layers: readonly DrawnLayer[]): Figure {
  return sweetFigure(<EggShell colour={outerColour(layers)} />, round(150, { halfDepth: 138 }), 62);
}

const unmoulded = batchOf({ drawPiece, columns: 2, rows: 2 });

function draw(props: FormProps): Figure {
  if (props.place !== "moule") return unmoulded.draw(props);
  return drawMould({ outline: EGG_RIM, columns: 2, rows: 2 }, props.layers, (layers) => (
    <Hollow outline={EGG_RIM} colour={outerColour(layers)} />
  ));
}

export default { ...unmoulded, usualPlace: "moule", tins: ["moule"], draw } satisfies SolidForm;
