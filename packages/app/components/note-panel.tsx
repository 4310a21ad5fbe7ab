import { Panel, Text } from "@mitron/ui";
import { NotebookPenIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { notesAtom } from "../atoms/notes";
import { useRecord } from "../hooks/use-record";
import { useMessages } from "../messages/bilingual";
import { recipeMessages } from "../messages/recipe";
import { openNote } from "../navigation";

export function NotePanel({ recipeId }: { recipeId: string }): ReactElement | null {
  const messages = useMessages(recipeMessages);
  const note = useRecord(notesAtom, recipeId);
  if (!note) return null;
  return (
    <Pressable role="button" className="active:opacity-70" onPress={() => openNote(recipeId)}>
      <Panel icon={NotebookPenIcon} title={messages.myNote}>
        <Text>{note.text}</Text>
      </Panel>
    </Pressable>
  );
}
