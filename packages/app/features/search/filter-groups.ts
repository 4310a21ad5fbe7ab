import { ALLERGENS } from "@mitron/domain/catalogue";
import type { SearchQuery } from "@mitron/domain/search";
import { useAtomValue } from "jotai";
import { overviewAtom } from "../../atoms/catalogue";
import { DIFFICULTIES } from "../../components/recipe-facts";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { recipeMessages } from "../../messages/recipe";
import { searchMessages } from "../../messages/search";
import { timeMessages } from "../../messages/time";

const TIME_LIMITS = [15, 30, 60, 120];

export type Filters = Omit<SearchQuery, "text">;

type FilterOption = {
  label: string;
  checked: boolean;
  /** The filters once this option has been pressed. */
  pressed: Filters;
};

type FilterGroup = {
  title: string;
  options: FilterOption[];
  /** In a group where only one option can be chosen, the choice of none. */
  any?: FilterOption;
};

/** Every filter on offer but the ingredients, which are typed. */
export function useFilterGroups(filters: Filters): FilterGroup[] {
  const messages = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  const recipe = useMessages(recipeMessages);
  const time = useMessages(timeMessages);
  const { categories } = useAtomValue(overviewAtom);

  function oneOf<Name extends "difficulty" | "maxMinutes">(
    name: Name,
    value: Filters[Name],
    label: string,
  ): FilterOption {
    const checked = filters[name] === value;
    return { label, checked, pressed: { ...filters, [name]: checked ? null : value } };
  }

  return [
    {
      title: messages.difficulty,
      options: DIFFICULTIES.map((level) => oneOf("difficulty", level, common.difficulty[level])),
      any: oneOf("difficulty", null, messages.anyDifficulty),
    },
    {
      title: recipe.totalTime,
      options: TIME_LIMITS.map((limit) =>
        oneOf("maxMinutes", limit, messages.upTo(time.duration(limit))),
      ),
      any: oneOf("maxMinutes", null, messages.anyTime),
    },
    {
      title: messages.category,
      options: categories.map(({ id, name }) => anyOf(filters, "categoryIds", id, name)),
    },
    {
      title: recipe.allergens,
      options: ALLERGENS.map((allergen) =>
        anyOf(
          filters,
          "withoutAllergens",
          allergen,
          messages.without(recipe.allergenNames[allergen]),
        ),
      ),
    },
  ];
}

export function ingredientOption(filters: Filters, name: string): FilterOption {
  return anyOf(filters, "ingredients", name, name);
}

function anyOf(
  filters: Filters,
  name: "categoryIds" | "withoutAllergens" | "ingredients",
  value: string,
  label: string,
): FilterOption {
  const values: string[] = filters[name];
  const checked = values.includes(value);
  const toggled = checked ? values.filter((other) => other !== value) : [...values, value];
  return { label, checked, pressed: { ...filters, [name]: toggled } };
}
