import { times } from "../../kit/maths";
import { rectangular } from "../../kit/surface";
import type { SolidForm } from "../form";
import { drawCutUp } from "./cut-up";
import { handMade } from "./dough-slab";

const COUNT = 6;
const HALF_BASE = 102;
const HALF_LENGTH = 290;
const SPACING = 118;

/** Head to tail, as they are cut from a strip. */
const PIECES = times(COUNT, (index) => {
  const x = (index - (COUNT - 1) / 2) * SPACING;
  const base = index % 2 === 0 ? HALF_LENGTH : -HALF_LENGTH;
  return handMade(
    [
      [x - HALF_BASE, base],
      [x, -base * 1.06],
      [x + HALF_BASE, base],
    ],
    1.5,
    index,
  );
});

const FOOTPRINT = rectangular(400, HALF_LENGTH, { turn: 8 });

export default {
  kind: "solid",
  usualPlace: "plan de travail",
  draw: ({ layers }) => drawCutUp(layers, { pieces: PIECES, footprint: FOOTPRINT, thickness: 13 }),
} satisfies SolidForm;
