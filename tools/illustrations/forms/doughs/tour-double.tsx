import type { Figure } from "../../figure";
import { add, heading, lastPoint, lerp, pointAt, polar, sample } from "../../kit/maths";
import { mirrored } from "../../kit/outlines";
import { edgesOf } from "../../kit/paths";
import type { FormProps, SolidForm } from "../form";
import { lastProgress, splitBody } from "../layers";
import { drawFolded, flap, HALF_WIDTH, PLY, run } from "./folded-sheet";

const HINGE = HALF_WIDTH - PLY / 2;
const LENGTH = HALF_WIDTH + HINGE;

/** Both ends meet in the middle, then the doubled sheet closes like a book. */
function draw({ layers }: FormProps): Figure {
  const [{ colour }, ...toppings] = splitBody(layers, "pâte crue");
  const lower = flap({ from: [HALF_WIDTH, PLY / 2], length: LENGTH - PLY, rise: PLY, closed: 1 });
  const cover = flap({
    from: [HINGE, PLY],
    length: LENGTH,
    rise: 2 * PLY,
    closed: lastProgress(layers),
  });
  const [outside, inside] = edgesOf(cover, () => PLY);
  const held = lastPoint(cover);
  const direction = heading(pointAt(cover, cover.length - 2), held);
  const spine = [
    ...mirrored(lower),
    ...run(-HALF_WIDTH, HINGE, PLY / 2),
    ...outside,
    ...sample(7, (share) => add(held, polar(PLY / 2, direction + lerp(-68, 68, share)))),
    ...inside.toReversed(),
  ];
  return drawFolded({ plies: [{ spine, colour }], stacked: 4, held, toppings });
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
