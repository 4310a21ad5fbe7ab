import type { Figure } from "../../figure";
import { lastPoint, type Point } from "../../kit/maths";
import { mirrored } from "../../kit/outlines";
import type { FormProps, SolidForm } from "../form";
import { lastProgress, splitBody } from "../layers";
import { drawFolded, flap, HALF_WIDTH, PLY, run } from "./folded-sheet";

const HINGE: Point = [HALF_WIDTH, PLY / 2];

function draw({ layers }: FormProps): Figure {
  const [{ colour }, ...toppings] = splitBody(layers, "pâte crue");
  const first = flap({ from: HINGE, length: 2 * HALF_WIDTH - 4, rise: PLY, closed: 1 });
  const second = flap({
    from: HINGE,
    length: 2 * HALF_WIDTH,
    rise: 2 * PLY,
    closed: lastProgress(layers),
  });
  const spine = [...mirrored(first), ...run(-HALF_WIDTH, HALF_WIDTH, PLY / 2), ...second];
  return drawFolded({
    plies: [{ spine, colour }],
    stacked: 3,
    held: lastPoint(second),
    toppings,
  });
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
