import { baseIdsOf, type Recipe } from "@mitron/domain/catalogue";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { baseUsesAtom } from "../../../atoms/catalogue";
import { RecipeLinks } from "../../../components/recipe-links";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";

export function RelatedRecipes({ recipe }: { recipe: Recipe }): ReactElement {
  const messages = useMessages(recipeMessages);
  const uses = useAtomValue(baseUsesAtom);
  return (
    <>
      <RecipeLinks title={messages.bases} recipeIds={baseIdsOf(recipe)} />
      <RecipeLinks title={messages.uses} recipeIds={uses[recipe.id] ?? []} />
    </>
  );
}
