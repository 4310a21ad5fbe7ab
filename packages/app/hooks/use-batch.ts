import type { Recipe } from "@mitron/domain/catalogue";
import type { Batch } from "@mitron/domain/quantities";
import { useSetAtom } from "jotai";
import { chosenBatchesAtom, savedBatchesAtom } from "../atoms/batches";
import { withRecord } from "../storage/by-recipe";
import { useRecord } from "./use-record";

/** How much of the recipe the baker means to make. */
export function useBatch(recipe: Recipe): [Batch, (batch: Batch) => void] {
  const chosen = useRecord(chosenBatchesAtom, recipe.id);
  const saved = useRecord(savedBatchesAtom, recipe.id);
  const setChosen = useSetAtom(chosenBatchesAtom);

  return [
    (chosen ?? saved)?.batch ?? { yield: recipe.baseYield, basis: null },
    (batch) => setChosen((all) => withRecord(all, { recipeId: recipe.id, batch })),
  ];
}
