import type { VNode } from "preact";
import { At } from "../../kit/at";
import { Spoonful } from "../containers/spoonful";
import { type Ingredient, ingredient } from "../ingredient";

/** A spoonful, beside the whole spice that it is ground from. */
export function groundSpice(colour: string, whole: VNode): Ingredient {
  return ingredient({
    colour,
    stature: "low",
    falls: "powder",
    Portion: () => (
      <g>
        <Spoonful at={[-56, -6]} scale={1.15} colour={colour} />
        <At at={[48, 26]}>{whole}</At>
      </g>
    ),
  });
}
