import { suggestIngredients } from "@mitron/domain/search";
import { Chip, Field, RoundButton, Wrap } from "@mitron/ui";
import { PlusIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { searchIndexAtom } from "../../atoms/catalogue";
import { useMessages } from "../../messages/bilingual";
import { searchMessages } from "../../messages/search";
import { type Filters, ingredientOption } from "./filter-groups";

type Props = { filters: Filters; onChange: (filters: Filters) => void };

export function IngredientPicker({ filters, onChange }: Props): ReactElement {
  const messages = useMessages(searchMessages);
  const index = useAtomValue(searchIndexAtom);
  const [typed, setTyped] = useState("");
  const names = [...new Set([...filters.ingredients, ...suggestIngredients(index, typed)])];

  function choose(chosen: Filters): void {
    onChange(chosen);
    setTyped("");
  }

  function addTyped(): void {
    const added = typed
      .toLowerCase()
      .split(",")
      .map((name) => name.trim())
      .filter(Boolean);
    choose({ ...filters, ingredients: [...new Set([...filters.ingredients, ...added])] });
  }

  return (
    <View className="gap-2">
      <Field
        label={messages.ingredient}
        placeholder={messages.ingredientPlaceholder}
        autoCapitalize="none"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        after={
          <RoundButton
            icon={PlusIcon}
            label={messages.addIngredient}
            disabled={typed.trim() === ""}
            onPress={addTyped}
          />
        }
      />
      <Wrap>
        {names.map((name) => {
          const { checked, pressed } = ingredientOption(filters, name);
          return (
            <Chip
              key={name}
              role="checkbox"
              label={name}
              checked={checked}
              onPress={() => choose(pressed)}
            />
          );
        })}
      </Wrap>
    </View>
  );
}
