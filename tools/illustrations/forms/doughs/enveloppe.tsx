import type { Figure } from "../../figure";
import { lastPoint, type Point } from "../../kit/maths";
import { mirrored } from "../../kit/outlines";
import type { FormProps, SolidForm } from "../form";
import { type ColourLayer, lastProgress, splitBody } from "../layers";
import { drawFolded, flap, HALF_WIDTH, PLY, run } from "./folded-sheet";

const HINGE: Point = [HALF_WIDTH, PLY / 2];
/** Yellower than life, or the butter would be lost against the dough. */
const BUTTER = "#f7d665";

export function slabColour({ name, colour }: ColourLayer): string {
  return name === "beurre" ? BUTTER : colour;
}

function draw({ layers }: FormProps): Figure {
  const [{ colour }, ...inside] = splitBody(layers, "pâte crue");
  const [slab, ...toppings] = splitBody(inside, "beurre");
  const shutter = (closed: number): Point[] =>
    flap({ from: HINGE, length: HALF_WIDTH - PLY / 2 + 90 * (1 - closed), rise: 2 * PLY, closed });
  const closing = shutter(lastProgress(layers));
  const plies = [
    {
      spine: run(-HALF_WIDTH, HALF_WIDTH, PLY * 1.5),
      colour: slabColour(slab),
    },
    {
      spine: [...mirrored(shutter(1)), ...run(-HALF_WIDTH, HALF_WIDTH, PLY / 2), ...closing],
      colour,
    },
  ];
  return drawFolded({ plies, stacked: 3, held: lastPoint(closing), toppings });
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
