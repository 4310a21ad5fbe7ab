import type { RecipeSummary } from "@mitron/domain/catalogue";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions } from "react-native";
import { SummaryCard } from "./summary-card";

const TABLET_WIDTH = 600;

type Props = {
  recipes: RecipeSummary[];
  layout: "tall" | "row";
  header: ReactElement;
  empty: ReactElement;
};

/** Goes back to its top whenever it is given another array. */
export function RecipeList({ recipes, layout, header, empty }: Props): ReactElement {
  const list = useRef<FlashListRef<RecipeSummary>>(null);
  const { width } = useWindowDimensions();

  useEffect(() => {
    if (recipes.length > 0) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [recipes]);

  return (
    <FlashList
      ref={list}
      data={recipes}
      // By position, so that a screen reader meets the cards in their new order after a sort.
      keyExtractor={(_recipe, position) => String(position)}
      renderItem={({ item }) => <SummaryCard recipe={item} layout={layout} className="m-2 grow" />}
      numColumns={layout === "tall" && width >= TABLET_WIDTH ? 2 : 1}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      contentContainerStyle={{ paddingHorizontal: 8, paddingBottom: 24 }}
      // By default it follows the visible card to its new place when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
    />
  );
}
