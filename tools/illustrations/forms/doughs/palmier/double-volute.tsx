import type { Figure } from "../../../figure";
import { lastPoint, type Point } from "../../../kit/maths";
import { mirrored } from "../../../kit/outlines";
import type { FormProps, SolidForm } from "../../form";
import { lastProgress, splitBody } from "../../layers";
import { drawFolded, flap, PLY, run } from "../folded-sheet";
import { doubledBack, hemmed, insideOf } from "./hems";

const HALF_WIDTH = 130;
const HINGE: Point = [HALF_WIDTH, PLY / 2];
const LENGTH = 2 * HALF_WIDTH - PLY / 2;

/** Each half is already three plies thick, and one closes on the other like a book. */
function draw({ layers }: FormProps): Figure {
  const [{ colour }, ...toppings] = splitBody(layers, "pâte crue");
  const lower = hemmed(flap({ from: HINGE, length: LENGTH, rise: 2 * PLY, closed: 1 }));
  const cover = flap({ from: HINGE, length: LENGTH, rise: 5 * PLY, closed: lastProgress(layers) });
  const upper = doubledBack(
    doubledBack(cover, insideOf(cover, 2).toReversed()),
    insideOf(cover, 1),
  );
  const spine = [...mirrored(lower), ...run(-HALF_WIDTH, HALF_WIDTH, PLY / 2), ...upper];
  return drawFolded({
    plies: [{ spine, colour }],
    halfWidth: HALF_WIDTH,
    stacked: 6,
    held: lastPoint(cover),
    toppings,
  });
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
