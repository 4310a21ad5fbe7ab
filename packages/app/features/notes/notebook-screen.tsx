import { Card, EmptyNotice, Text } from "@mitron/ui";
import { NotebookPenIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { notesAtom } from "../../atoms/notes";
import { BackHeader, Page, PageScroll } from "../../components/page";
import { RecordRow } from "../../components/record-row";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { homeMessages } from "../../messages/home";
import { noteMessages } from "../../messages/notes";
import { timeMessages } from "../../messages/time";
import { goHome, openRecipe } from "../../navigation";

export function NotebookScreen(): ReactElement {
  const messages = useMessages(noteMessages);
  const { notebook } = useMessages(homeMessages);
  const common = useMessages(commonMessages);
  const time = useMessages(timeMessages);
  const notes = useAtomValue(notesAtom);
  return (
    <Page>
      <BackHeader title={notebook} />
      <PageScroll className="gap-4">
        {notes.length === 0 && (
          <EmptyNotice
            icon={NotebookPenIcon}
            title={messages.empty}
            body={messages.emptyBody}
            action={common.browseRecipes}
            onAction={goHome}
          />
        )}
        {notes.map((note) => (
          <Card key={note.recipeId}>
            <RecordRow record={note} caption={time.day(note.updatedAt)} onPress={openRecipe} />
            <Text className="px-3 pb-3">{note.text}</Text>
          </Card>
        ))}
      </PageScroll>
    </Page>
  );
}
