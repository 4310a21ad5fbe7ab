import type { Recipe } from "@mitron/domain/catalogue";
import type { Batch } from "@mitron/domain/quantities";
import { useSetAtom } from "jotai";
import { chosenBatchesAtom } from "../atoms/batches";
import { comingPlansAtom } from "../atoms/plans";
import { underWayAtom } from "../atoms/progress";
import { withRecord } from "../storage/by-recipe";
import { useRecord } from "./use-record";

/** How much of the recipe the baker means to make. */
export function useBatch(recipe: Recipe): [Batch, (batch: Batch) => void] {
  const chosen = useRecord(chosenBatchesAtom, recipe.id);
  const underWay = useRecord(underWayAtom, recipe.id);
  const plan = useRecord(comingPlansAtom, recipe.id);
  const setChosen = useSetAtom(chosenBatchesAtom);

  return [
    (chosen ?? underWay ?? plan)?.batch ?? { yield: recipe.baseYield, basis: null },
    (batch) => setChosen((all) => withRecord(all, { recipeId: recipe.id, batch })),
  ];
}
