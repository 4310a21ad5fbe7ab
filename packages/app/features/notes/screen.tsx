import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { summariesByIdAtom } from "../../atoms/catalogue";
import { keptTitlesAtom } from "../../atoms/user-data";
import { DeadEnd } from "../../components/dead-end";
import { NoteEditor } from "./editor";

export function NoteScreen({ recipeId }: { recipeId: string }): ReactElement {
  const recipe = useAtomValue(summariesByIdAtom).get(recipeId);
  const keptTitle = useAtomValue(keptTitlesAtom).get(recipeId);
  // Held in state, so that the editor stays if the recipe is withdrawn in mid-sentence.
  const [title] = useState(recipe?.title ?? keptTitle);
  return title === undefined ? <DeadEnd /> : <NoteEditor recipeId={recipeId} title={title} />;
}
