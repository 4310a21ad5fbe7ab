import { usePreventRemove } from "expo-router";
import { useSetAtom } from "jotai";
import { useState } from "react";
import { Keyboard } from "react-native";
import { noteDraftsAtom, notesAtom, saveNoteAtom } from "../../atoms/notes";
import { useRecord } from "../../hooks/use-record";
import { goBack } from "../../navigation";
import { withoutRecord, withRecord } from "../../storage/by-recipe";
import type { ForRecipe } from "../../storage/records";

type NoteEditing = {
  text: string;
  hasSavedNote: boolean;
  type(text: string): void;
  /** Stays on the screen, text and all, if the write fails. */
  saveAndLeave(text: string): void;
  /** Set while a way out waits for the baker to confirm it. */
  blockedExit: { confirm(): void; cancel(): void } | null;
};

export function useNoteEditing({ recipeId, title }: ForRecipe): NoteEditing {
  const savedText = useRecord(notesAtom, recipeId)?.text ?? "";
  const text = useRecord(noteDraftsAtom, recipeId)?.text ?? savedText;
  const changeDrafts = useSetAtom(noteDraftsAtom);
  const saveNote = useSetAtom(saveNoteAtom);
  const [blockedExit, setBlockedExit] = useState<NoteEditing["blockedExit"]>(null);
  const dropDraft = (): boolean => changeDrafts((drafts) => withoutRecord(drafts, recipeId));

  // One guard for the button, the back swipe and Android's Back.
  const liftGuard = usePreventRemove(text !== savedText, ({ repeat }) => {
    Keyboard.dismiss();
    setBlockedExit({
      cancel: () => setBlockedExit(null),
      confirm() {
        setBlockedExit(null);
        dropDraft();
        repeat();
      },
    });
  });

  return {
    text,
    blockedExit,
    hasSavedNote: savedText !== "",
    type: (typed) => changeDrafts((drafts) => withRecord(drafts, { recipeId, text: typed })),
    saveAndLeave(finalText) {
      if (!saveNote({ recipeId, title, text: finalText })) return;
      dropDraft();
      liftGuard();
      goBack();
    },
  };
}
