import type { Batch } from "@mitron/domain/quantities";
import { atom } from "jotai";

/** What was chosen on each recipe's screen since launch. Cooking and plans save their own. */
export const chosenBatchesAtom = atom<{ recipeId: string; batch: Batch }[]>([]);
