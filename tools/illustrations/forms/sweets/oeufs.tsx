import { type Figure, movedFigure } from "../../figure";
import { ORIGIN } from "../../kit/maths";
import { pointOn, round } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { outerColour } from "./coats";
import { EasterEgg, EGG } from "./easter-egg";

const ENLARGEMENT = 2;

/** An egg is given its foot when it is set down on paper. */
function draw({ layers, place }: FormProps): Figure {
  const waist = round(EGG.radius, { at: [0, -EGG.height / 2] });
  const egg: Figure = {
    art: <EasterEgg colour={outerColour(layers)} footless={place !== "papier"} />,
    footprint: round(EGG.radius),
    height: EGG.height,
    top: waist,
    workPoint: pointOn(waist, [0.9, 0]),
  };
  return movedFigure(egg, ORIGIN, ENLARGEMENT);
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
