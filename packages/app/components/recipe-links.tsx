import { sortByTitle } from "@mitron/domain/search";
import { Button, RuledCard, TitledSection } from "@mitron/ui";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { summariesByIdAtom } from "../atoms/catalogue";
import { useMessages } from "../messages/bilingual";
import { searchMessages } from "../messages/search";
import { openRecipe } from "../navigation";
import { RecordRow } from "./record-row";

const SHOWN_AT_FIRST = 6;

/** A titled list of other recipes, the easiest first. With none, it shows nothing. */
export function RecipeLinks({
  title,
  recipeIds,
}: {
  title: string;
  recipeIds: string[];
}): ReactElement | null {
  const messages = useMessages(searchMessages);
  const summaries = useAtomValue(summariesByIdAtom);
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  const recipes = sortByTitle(
    recipeIds.flatMap((id) => summaries.get(id) ?? []),
    (recipe) => recipe.title,
  ).sort((first, second) => first.difficulty - second.difficulty);
  if (recipes.length === 0) return null;

  return (
    <TitledSection title={title}>
      <RuledCard>
        {recipes.slice(0, shownCount).map((recipe) => (
          <RecordRow
            key={recipe.id}
            record={{ recipeId: recipe.id, title: recipe.title }}
            onPress={openRecipe}
          />
        ))}
      </RuledCard>
      {shownCount < recipes.length && (
        <Button
          look="outline"
          label={messages.showResults(recipes.length)}
          onPress={() => setShownCount(recipes.length)}
        />
      )}
    </TitledSection>
  );
}
