import { WithRecipe } from "@mitron/app/components/with-recipe";
import { RecipeScreen } from "@mitron/app/features/recipe/screen";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WithRecipe recipeId={id} screen={RecipeScreen} />;
}
