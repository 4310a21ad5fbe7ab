import type { VNode } from "preact";
import type { Figure } from "../../figure";
import { At } from "../../kit/at";
import { raised, rectangular } from "../../kit/surface";
import type { FormProps, SolidForm } from "../form";
import { coloursOf, splitBody, Toppings } from "../layers";
import { DoughSlab } from "./dough-slab";
import { slabColour } from "./enveloppe";
import { drawRolledOut, rolledOutline } from "./rolled-out";

export const HALF_SIDE = 320;
export const THICKNESS = 14;
const DIAMOND = rectangular(190, 190, { turn: 45 });

/** What lies in the middle of the square: a slab if there is a colour, then the toppings. */
export function Diamond({ layers }: Pick<FormProps, "layers">): VNode {
  const [slab] = coloursOf(layers);
  return (
    <At at={[0, -THICKNESS]}>
      {slab && (
        <DoughSlab
          outline={rolledOutline(DIAMOND)}
          thickness={THICKNESS}
          colour={slabColour(slab)}
        />
      )}
      <Toppings layers={layers} surface={raised(DIAMOND, slab ? THICKNESS : 0)} />
    </At>
  );
}

function draw({ layers }: FormProps): Figure {
  const [dough, ...filling] = splitBody(layers, "pâte crue");
  const sheet = drawRolledOut([dough], rectangular(HALF_SIDE, HALF_SIDE), THICKNESS);
  const art = (
    <g>
      {sheet.art}
      <Diamond layers={filling} />
    </g>
  );
  return { ...sheet, art, top: raised(DIAMOND, THICKNESS) };
}

export default { kind: "solid", usualPlace: "plan de travail", draw } satisfies SolidForm;
