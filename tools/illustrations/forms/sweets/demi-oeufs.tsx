import type { Figure } from "../../figure";
import { round } from "../../kit/surface";
import { batchOf } from "../batch";
import { levelFigure } from "../figures";
import type { FormProps, SolidForm } from "../form";
import { ChocolateDome } from "./chocolate-dome";
import { outerColour } from "./coats";
import { EGG_RIM, HalfEgg } from "./easter-egg";
import { drawMould, drawUpturnedMould, MouldCavity } from "./mould";

const FOOTPRINT = round(150, { halfDepth: 138 });
const MOULD = { outline: EGG_RIM, columns: 2, rows: 2 };

function shellsOf(Shell: typeof HalfEgg): SolidForm {
  return batchOf({
    drawPiece: (layers) => levelFigure(<Shell colour={outerColour(layers)} />, FOOTPRINT, 62),
    columns: 2,
    rows: 2,
  });
}

const open = shellsOf(HalfEgg);
const upturned = shellsOf(ChocolateDome);

/** Shells lie on their rims to drain on a rack, still in their mould, or to melt flat in a pan. */
function draw(props: FormProps): Figure {
  if (props.place === "grille sur papier") return drawUpturnedMould(MOULD, props.layers);
  if (props.place === "poêle") return upturned.draw(props);
  if (props.place !== "moule") return open.draw(props);
  return drawMould(MOULD, props.layers, (layers) => (
    <MouldCavity outline={EGG_RIM} colour={outerColour(layers)} />
  ));
}

export default {
  ...open,
  usualPlace: "moule",
  tins: ["moule"],
  draw,
  drawUpturned: (layers) => drawUpturnedMould(MOULD, layers),
} satisfies SolidForm;
