import { atom } from "jotai";
import { COLLECTIONS } from "../storage/collections";
import type { ForRecipe } from "../storage/records";
import { storedAtom } from "../storage/stored-atom";

export const shareRecordsAtom = storedAtom(COLLECTIONS.shares);

export const captionDraftsAtom = storedAtom(COLLECTIONS.captionDrafts, {
  keepsUnsavedChanges: true,
});

export type BakeToShare = ForRecipe & { photoUri: string | null };

/** The Share sheet is open while this holds a bake. */
export const bakeToShareAtom = atom<BakeToShare | null>(null);
