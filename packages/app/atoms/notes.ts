import { atom } from "jotai";
import { withoutRecord, withRecord } from "../storage/by-recipe";
import { COLLECTIONS } from "../storage/collections";
import type { ForRecipe } from "../storage/records";
import { storedAtom } from "../storage/stored-atom";

export const notesAtom = storedAtom(COLLECTIONS.notes);

/** What the editor holds, so that unsaved text outlives a killed app. */
export const noteDraftsAtom = storedAtom(COLLECTIONS.noteDrafts, { keepsUnsavedChanges: true });

/** Blank text deletes the note. Says whether the change was saved. */
export const saveNoteAtom = atom(null, (_get, set, note: ForRecipe & { text: string }): boolean =>
  set(notesAtom, (notes) =>
    note.text.trim() === ""
      ? withoutRecord(notes, note.recipeId)
      : withRecord(notes, { ...note, updatedAt: Date.now() }),
  ),
);
