import { add, lerp, sample } from "../../kit/maths";
import { rectangle } from "../../kit/outlines";
import { rectangular } from "../../kit/surface";
import type { SolidForm } from "../form";
import { coloursOf } from "../layers";
import { drawCutUp } from "./cut-up";
import { handMade } from "./dough-slab";

const FOOTPRINT = rectangular(340, 270, { turn: -18 });
const RIBBON = 9;
/** Two doughs are cut into square rods, to build a chequerboard. */
const ROD = 30;

const PIECES = sample(6, (share) =>
  handMade(rectangle(FOOTPRINT.halfWidth, 31), 2.5, share).map((point) =>
    add(point, [0, lerp(-235, 235, share)]),
  ),
);

export default {
  kind: "solid",
  usualPlace: "plan de travail",
  draw: ({ layers }) =>
    drawCutUp(layers, {
      pieces: PIECES,
      footprint: FOOTPRINT,
      thickness: coloursOf(layers).length > 1 ? ROD : RIBBON,
    }),
} satisfies SolidForm;
