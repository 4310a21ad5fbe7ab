import type { RecipeSummary } from "@mitron/domain/catalogue";
import { sortByTitle } from "@mitron/domain/search";
import { Chip, EmptyNotice, Text } from "@mitron/ui";
import { CakeSliceIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { categoriesByIdAtom, overviewAtom } from "../../atoms/catalogue";
import { DeadEnd } from "../../components/dead-end";
import { BackHeader, Page } from "../../components/page";
import { RecipeList } from "../../components/recipe-list";
import { useMessages } from "../../messages/bilingual";
import { categoryMessages } from "../../messages/category";
import { commonMessages } from "../../messages/common";
import { goHome } from "../../navigation";

const ORDERS = ["title", "time"] as const;
type Order = (typeof ORDERS)[number];

export function CategoryRecipesScreen({ categoryId }: { categoryId: string }): ReactElement {
  const messages = useMessages(categoryMessages);
  const common = useMessages(commonMessages);
  const category = useAtomValue(categoriesByIdAtom).get(categoryId);
  const overview = useAtomValue(overviewAtom);
  const [order, setOrder] = useState<Order>("title");
  const recipes = useMemo(() => {
    const inCategory = overview.recipes.filter((recipe) => recipe.categoryId === categoryId);
    return sorted(inCategory, order);
  }, [overview, categoryId, order]);
  if (!category) return <DeadEnd />;

  const header = (
    <View className="flex-row flex-wrap items-center gap-2 p-2">
      <Text look="detail" className="grow">
        {common.recipeCount(recipes.length)}
      </Text>
      <View className="flex-row gap-2">
        {ORDERS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={messages.sortBy[option]}
            checked={option === order}
            className="px-3"
            onPress={() => setOrder(option)}
          />
        ))}
      </View>
    </View>
  );

  return (
    <Page>
      <BackHeader title={category.name} />
      <RecipeList
        recipes={recipes}
        layout="tall"
        header={header}
        empty={
          <EmptyNotice
            icon={CakeSliceIcon}
            {...messages.empty}
            action={common.browseRecipes}
            onAction={goHome}
          />
        }
      />
    </Page>
  );
}

function sorted(recipes: RecipeSummary[], order: Order): RecipeSummary[] {
  const byTitle = sortByTitle(recipes, (recipe) => recipe.title);
  return order === "title"
    ? byTitle
    : byTitle.sort((first, second) => first.totalMinutes - second.totalMinutes);
}
