import type { Batch } from "@mitron/domain/quantities";
import { atom } from "jotai";
import { withRecord } from "../storage/by-recipe";
import { COLLECTIONS } from "../storage/collections";
import type { ForRecipe } from "../storage/records";
import { storedAtom } from "../storage/stored-atom";

/** A finished recipe keeps its record, so that a timer's alert reopens it with the right amounts. */
export const progressAtom = storedAtom(COLLECTIONS.progress, { keepsUnsavedChanges: true });

export const underWayAtom = atom((get) =>
  get(progressAtom).filter(({ isFinished }) => !isFinished),
);

export type Place = ForRecipe & { batch: Batch; stepIndex: number; isFinished?: boolean };

export const keepPlaceAtom = atom(null, (_get, set, place: Place): void => {
  const { recipeId, title, batch, stepIndex, isFinished = false } = place;
  set(progressAtom, (all) =>
    withRecord(all, { recipeId, title, batch, stepIndex, isFinished, updatedAt: Date.now() }),
  );
});
