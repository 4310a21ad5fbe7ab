import type { Figure } from "../../../figure";
import { lastPoint, type Point } from "../../../kit/maths";
import { mirrored } from "../../../kit/outlines";
import type { FormProps, SolidForm } from "../../form";
import { lastProgress, splitBody } from "../../layers";
import { drawFolded, flap, PLY, run } from "../folded-sheet";
import { hemmed } from "./hems";

type Sides = {
  halfWidth: number;
  /** How far each side reaches towards the middle. */
  length: number;
  /** Whether each side has been folded once already. */
  isHemmed: boolean;
};

/** A sheet whose two sides fold towards its middle. */
export function foldedInwards({ halfWidth, length, isHemmed }: Sides): SolidForm {
  const stacked = isHemmed ? 3 : 2;
  const flapAt = (closed: number): Point[] =>
    flap({ from: [halfWidth, PLY / 2], length, rise: (stacked - 1) * PLY, closed });
  const sideOf = (outer: Point[]): Point[] => (isHemmed ? hemmed(outer) : outer);

  function draw({ layers }: FormProps): Figure {
    const [{ colour }, ...toppings] = splitBody(layers, "pâte crue");
    const closing = flapAt(lastProgress(layers));
    const spine = [
      ...mirrored(sideOf(flapAt(1))),
      ...run(-halfWidth, halfWidth, PLY / 2),
      ...sideOf(closing),
    ];
    const held = lastPoint(closing);
    return drawFolded({ plies: [{ spine, colour }], halfWidth, stacked, held, toppings });
  }

  return { kind: "solid", usualPlace: "plan de travail", draw };
}
