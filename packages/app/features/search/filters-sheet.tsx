import { Button, Chip, Group, Wrap } from "@mitron/ui";
import type { ReactElement } from "react";
import { Sheet } from "../../components/sheet";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { searchMessages } from "../../messages/search";
import { type Filters, useFilterGroups } from "./filter-groups";
import { IngredientPicker } from "./ingredient-picker";

type Props = {
  filters: Filters;
  resultCount: number;
  onChange: (filters: Filters) => void;
  onClose: () => void;
};

export function FiltersSheet({ filters, resultCount, onChange, onClose }: Props): ReactElement {
  const messages = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  const groups = useFilterGroups(filters);
  return (
    <Sheet title={`${messages.filters} · ${common.recipeCount(resultCount)}`} onClose={onClose}>
      <IngredientPicker filters={filters} onChange={onChange} />
      {groups.map(({ title, options, any }) => (
        <Group key={title} title={title}>
          <Wrap>
            {(any ? [any, ...options] : options).map(({ label, checked, pressed }) => (
              <Chip
                key={label}
                role={any ? "radio" : "checkbox"}
                label={label}
                checked={checked}
                onPress={() => onChange(pressed)}
              />
            ))}
          </Wrap>
        </Group>
      ))}
      <Button label={messages.showResults(resultCount)} onPress={onClose} />
    </Sheet>
  );
}
