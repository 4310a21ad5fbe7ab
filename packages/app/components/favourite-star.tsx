import { RoundButton } from "@mitron/ui";
import { StarIcon } from "@mitron/ui/icons";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { favouritesAtom, toggleFavouriteAtom } from "../atoms/favourites";
import { useRecord } from "../hooks/use-record";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";
import type { ForRecipe } from "../storage/records";

export function FavouriteStar({
  recipeId,
  title,
  className,
}: ForRecipe & { className?: string }): ReactElement {
  const messages = useMessages(commonMessages);
  const isFavourite = useRecord(favouritesAtom, recipeId) !== undefined;
  const toggle = useSetAtom(toggleFavouriteAtom);
  return (
    <RoundButton
      role="checkbox"
      aria-checked={isFavourite}
      look="outline"
      icon={StarIcon}
      fill={isFavourite ? "star" : undefined}
      label={messages.favourite(title)}
      className={className}
      onPress={() => toggle({ recipeId, title })}
    />
  );
}
