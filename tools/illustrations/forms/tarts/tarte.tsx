import type { Figure } from "../../figure";
import { latticeOf } from "../../toppings/finishes/croisillons";
import type { FormProps, SolidForm } from "../form";
import { type DrawnLayer, splitBody } from "../layers";
import { drawTart, type ShellSize } from "./tart-shell";

export const TART: ShellSize = { radius: 330, height: 68, thickness: 20 };
export const FLUTED_TART: ShellSize = { radius: 340, height: 68, thickness: 30, isFluted: true };

const CUSTARD_DEPTH = 15;

/** What is poured over fruit runs between the pieces. */
function settled(filling: readonly DrawnLayer[]): readonly DrawnLayer[] {
  const [fruit, custard] = filling.slice(-2);
  if (fruit?.kind !== "topping" || custard?.kind !== "colour") return filling;
  return fruit.height > CUSTARD_DEPTH ? [...filling.slice(0, -2), custard, fruit] : filling;
}

function draw({ layers, place }: FormProps): Figure {
  const [dough, ...above] = splitBody(layers, "doré");
  const filling = settled(above).map((layer) =>
    layer.name === "croisillons" ? { ...layer, ...latticeOf(dough.colour) } : layer,
  );
  return drawTart(
    [dough, ...filling],
    place === "moule" ? FLUTED_TART : TART,
    place === "cercle" || place === "moule",
  );
}

export default {
  kind: "solid",
  usualPlace: "assiette",
  tins: ["cercle", "moule"],
  draw,
} satisfies SolidForm;
