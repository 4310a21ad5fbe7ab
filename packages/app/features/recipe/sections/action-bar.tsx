import { RoundButton } from "@mitron/ui";
import { NotebookPenIcon, ShareIcon } from "@mitron/ui/icons";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { bakeToShareAtom } from "../../../atoms/shares";
import { FavouriteStar } from "../../../components/favourite-star";
import { BackHeader } from "../../../components/page";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";
import { openNote } from "../../../navigation";
import type { ForRecipe } from "../../../storage/records";

export function ActionBar({ recipeId, title }: ForRecipe): ReactElement {
  const messages = useMessages(recipeMessages);
  const share = useSetAtom(bakeToShareAtom);
  return (
    <BackHeader>
      <RoundButton
        look="outline"
        icon={NotebookPenIcon}
        label={messages.note}
        onPress={() => openNote(recipeId)}
      />
      <RoundButton
        look="outline"
        icon={ShareIcon}
        label={messages.share}
        className="mx-1"
        onPress={() => share({ recipeId, title, photoUri: null })}
      />
      <FavouriteStar recipeId={recipeId} title={title} />
    </BackHeader>
  );
}
