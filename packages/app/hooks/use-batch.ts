import type { Recipe } from "@mitron/domain/catalogue";
import type { Batch } from "@mitron/domain/quantities";
import { useSetAtom } from "jotai";
import { chosenBatchesAtom, savedBatchesAtom } from "../atoms/batches";
import { shoppingListAtom } from "../atoms/shopping";
import { recordFor, withRecord } from "../storage/by-recipe";
import { useRecord } from "./use-record";
import { useSlice } from "./use-slice";

/** How much of the recipe the baker means to make: as just chosen, else as saved, else as shopped for. */
export function useBatch(recipe: Recipe): [Batch, (batch: Batch) => void] {
  const chosen = useRecord(chosenBatchesAtom, recipe.id);
  const saved = useRecord(savedBatchesAtom, recipe.id);
  const chip = useSlice(shoppingListAtom, (list) => recordFor(list.recipes, recipe.id));
  const setChosen = useSetAtom(chosenBatchesAtom);

  return [
    (chosen ?? saved)?.batch ?? {
      yield: chip?.yield ?? recipe.baseYield,
      basis: chip?.basis ?? null,
    },
    (batch) => setChosen((all) => withRecord(all, { recipeId: recipe.id, batch })),
  ];
}
