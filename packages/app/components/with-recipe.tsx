import { EmptyNotice } from "@mitron/ui";
import { CakeSliceIcon } from "@mitron/ui/icons";
import { useAtomValue, useStore } from "jotai";
import { type ReactElement, useMemo, useState } from "react";
import { findRecipeAtom, ingredientsByIdAtom } from "../atoms/catalogue";
import { keptTitlesAtom } from "../atoms/user-data";
import type { OpenRecipe } from "../catalogue/scaled-lines";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";
import { recipeMessages } from "../messages/recipe";
import { goHome } from "../navigation";
import { DeadEnd } from "./dead-end";
import { FavouriteStar } from "./favourite-star";
import { NotePanel } from "./note-panel";
import { BackHeader, Page, PageScroll } from "./page";

type Props = { recipeId: string; screen: (open: OpenRecipe) => ReactElement };

/** Loads a recipe for its screen, once: a catalogue update never changes the steps under a cook. */
export function WithRecipe({ recipeId, screen: Screen }: Props): ReactElement {
  const store = useStore();
  const open = useMemo((): OpenRecipe | null => {
    const recipe = store.get(findRecipeAtom)(recipeId);
    return recipe && { recipe, ingredients: store.get(ingredientsByIdAtom) };
  }, [store, recipeId]);

  return open ? (
    <Screen key={recipeId} {...open} />
  ) : (
    <WithdrawnRecipe key={recipeId} recipeId={recipeId} />
  );
}

function WithdrawnRecipe({ recipeId }: { recipeId: string }): ReactElement {
  const common = useMessages(commonMessages);
  const messages = useMessages(recipeMessages);
  // Held in state, since unstarring may remove the last record that knows it.
  const [title] = useState(useAtomValue(keptTitlesAtom).get(recipeId));
  if (title === undefined) return <DeadEnd />;

  return (
    <Page>
      <BackHeader title={title}>
        <FavouriteStar recipeId={recipeId} title={title} />
      </BackHeader>
      <PageScroll>
        <EmptyNotice
          icon={CakeSliceIcon}
          title={common.withdrawn}
          body={messages.withdrawnBody}
          action={common.browseRecipes}
          onAction={goHome}
        />
        <NotePanel recipeId={recipeId} />
      </PageScroll>
    </Page>
  );
}
