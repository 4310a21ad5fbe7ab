import { Card, Icon, LinkRow } from "@mitron/ui";
import { NotebookPenIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { notesAtom } from "../../../atoms/notes";
import { useMessages } from "../../../messages/bilingual";
import { homeMessages } from "../../../messages/home";
import { openNotebook } from "../../../navigation";

export function NotebookLink(): ReactElement | null {
  const messages = useMessages(homeMessages);
  const notes = useAtomValue(notesAtom);
  if (notes.length === 0) return null;

  return (
    <Card>
      <LinkRow
        title={messages.notebook}
        caption={messages.noteCount(notes.length)}
        before={<Icon glyph={NotebookPenIcon} size={24} />}
        onPress={openNotebook}
      />
    </Card>
  );
}
