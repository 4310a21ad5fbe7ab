import { NoteScreen } from "@mitron/app/features/notes/screen";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

export default function Route(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <NoteScreen key={id} recipeId={id} />;
}
