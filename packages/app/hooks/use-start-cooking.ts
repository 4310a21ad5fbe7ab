import type { Recipe } from "@mitron/domain/catalogue";
import type { Batch } from "@mitron/domain/quantities";
import { useSetAtom } from "jotai";
import { keepPlaceAtom } from "../atoms/progress";
import { openCooking } from "../navigation";

export function useStartCooking(recipe: Recipe, batch: Batch): (stepIndex: number) => void {
  const keepPlace = useSetAtom(keepPlaceAtom);
  return (stepIndex) => {
    keepPlace({ recipeId: recipe.id, title: recipe.title, batch, stepIndex });
    openCooking(recipe.id);
  };
}
