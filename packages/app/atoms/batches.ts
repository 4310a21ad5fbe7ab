import type { Batch } from "@mitron/domain/quantities";
import { atom } from "jotai";
import { comingPlansAtom } from "./plans";
import { underWayAtom } from "./progress";

/** What was chosen on each recipe's screen since launch. Cooking and plans save their own. */
export const chosenBatchesAtom = atom<{ recipeId: string; batch: Batch }[]>([]);

/** Of a recipe that is both planned and under way, the batch that was saved last comes first. */
export const savedBatchesAtom = atom((get) =>
  [...get(comingPlansAtom), ...get(underWayAtom)].sort(
    (first, second) => second.updatedAt - first.updatedAt,
  ),
);
