import { Button, Text, Wrap } from "@mitron/ui";
import { XIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { useMessages } from "../../messages/bilingual";
import { recipeMessages } from "../../messages/recipe";
import { searchMessages } from "../../messages/search";
import { type Filters, ingredientOption, useFilterGroups } from "./filter-groups";

type Props = { filters: Filters; onChange: (filters: Filters) => void };

export function ActiveFilters({ filters, onChange }: Props): ReactElement | null {
  const messages = useMessages(searchMessages);
  const { allergenNames, noneContains } = useMessages(recipeMessages);
  const active = [
    ...filters.ingredients.map((name) => ingredientOption(filters, name)),
    ...useFilterGroups(filters).flatMap(({ options }) => options.filter(({ checked }) => checked)),
  ];
  const avoided = filters.withoutAllergens.map((allergen) => allergenNames[allergen]);
  if (active.length === 0) return null;

  return (
    <>
      <Wrap>
        {active.map(({ label, pressed }) => (
          <Button
            key={label}
            look="outline"
            icon={XIcon}
            label={label}
            aria-label={messages.removeFilter(label)}
            className="max-w-full"
            onPress={() => onChange(pressed)}
          />
        ))}
      </Wrap>
      {avoided.length > 0 && <Text look="detail">{noneContains(avoided.join(", "))}</Text>}
    </>
  );
}
