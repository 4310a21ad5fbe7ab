import { LinkRow } from "@mitron/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { summariesByIdAtom } from "../atoms/catalogue";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";
import type { ForRecipe } from "../storage/records";
import { Thumbnail } from "./media/thumbnail";

type Props = {
  record: ForRecipe;
  caption?: string;
  action?: ReactElement;
  onPress: (recipeId: string) => void;
};

/** A row about a recipe, which says so if the recipe has been withdrawn. */
export function RecordRow({ record, caption, action, onPress }: Props): ReactElement {
  const messages = useMessages(commonMessages);
  const recipe = useAtomValue(summariesByIdAtom).get(record.recipeId);
  return (
    <LinkRow
      title={(recipe ?? record).title}
      caption={recipe ? caption : messages.withdrawn}
      before={<Thumbnail mediaKey={recipe?.thumbnailKey} className="h-12 w-16 rounded-lg" />}
      action={action}
      onPress={() => onPress(record.recipeId)}
    />
  );
}
