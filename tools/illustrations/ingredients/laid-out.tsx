import type { VNode } from "preact";
import type { Palette } from "../kit/palette";
import { arrange } from "./arrangement";
import type { Ingredient } from "./ingredient";

type Props = { ingredients: readonly Ingredient[]; palette: Palette };

/** All of a recipe's ingredients, set out to fill the picture. */
export function LaidOut({ ingredients, palette }: Props): VNode {
  const { scale, spots } = arrange(ingredients);
  return (
    <g>
      {spots.map(({ at, item }) => (
        <item.Portion at={at} scale={scale} palette={palette} />
      ))}
    </g>
  );
}
