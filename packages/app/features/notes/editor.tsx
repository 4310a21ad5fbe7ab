import { Button, Confirmation, FieldError, Text, TextBox } from "@mitron/ui";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { BackHeader, Page } from "../../components/page";
import { useMessages } from "../../messages/bilingual";
import { noteMessages } from "../../messages/notes";
import { recipeMessages } from "../../messages/recipe";
import type { ForRecipe } from "../../storage/records";
import { useNoteEditing } from "./use-note-editing";

const MAX_CHARACTERS = 2000;

export function NoteEditor(recipe: ForRecipe): ReactElement {
  const messages = useMessages(noteMessages);
  const { myNote } = useMessages(recipeMessages);
  const { text, hasSavedNote, type, saveAndLeave, blockedExit } = useNoteEditing(recipe);
  const [isDeleting, setDeleting] = useState(false);
  // As a reader counts: an emoji is one character, and so is a letter with its accent.
  const length = [...text.normalize("NFC")].length;
  const excess = length - MAX_CHARACTERS;

  function remove(): void {
    setDeleting(false);
    saveAndLeave("");
  }

  const buttons = (
    <>
      {hasSavedNote && (
        <Button
          size="large"
          look="danger-soft"
          label={messages.delete}
          className="flex-1 px-1"
          onPress={() => setDeleting(true)}
        />
      )}
      <Button
        size="large"
        label={messages.save}
        className="flex-1 px-1"
        disabled={excess > 0}
        onPress={() => saveAndLeave(text)}
      />
    </>
  );

  return (
    <Page avoidsKeyboard footer={buttons}>
      <BackHeader title={recipe.title} />
      <View className="flex-1 gap-1 px-4">
        <View className="flex-row flex-wrap justify-between">
          <Text look="detail" className="font-medium">
            {myNote}
          </Text>
          <Text look="detail">
            {length} / {MAX_CHARACTERS}
          </Text>
        </View>
        <TextBox
          multiline
          autoFocus={!hasSavedNote}
          className="flex-1"
          label={myNote}
          placeholder={messages.placeholder}
          value={text}
          onChangeText={type}
        />
        <FieldError message={excess > 0 ? messages.tooLong(excess) : null} />
      </View>
      {blockedExit && (
        <Confirmation
          question={messages.discardQuestion}
          onConfirm={blockedExit.confirm}
          onCancel={blockedExit.cancel}
        />
      )}
      {isDeleting && (
        <Confirmation
          question={messages.deleteQuestion}
          onConfirm={remove}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Page>
  );
}
