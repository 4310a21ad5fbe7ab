import type { Ingredient, Recipe } from "@mitron/domain/catalogue";
import {
  type Batch,
  batchForIngredient,
  describeLine,
  formatAmount,
  ingredientTotal,
} from "@mitron/domain/quantities";
import { Button, Field, Text } from "@mitron/ui";
import { type ReactElement, useState } from "react";
import { Sheet } from "../../../components/sheet";
import { batchMessages } from "../../../messages/batch";
import { useLanguage, useMessages } from "../../../messages/bilingual";

type Props = {
  recipe: Recipe;
  ingredient: Ingredient;
  onChange: (batch: Batch) => void;
  onClose: () => void;
};

export function LeftoverSheet(props: Props): ReactElement {
  return (
    <Sheet title={useMessages(batchMessages).whatIHave} onClose={props.onClose}>
      <LeftoverForm {...props} />
    </Sheet>
  );
}

function LeftoverForm({ recipe, ingredient, onChange, onClose }: Props): ReactElement {
  const messages = useMessages(batchMessages);
  const language = useLanguage();
  const [typed, setTyped] = useState("");
  const [error, setError] = useState<string | null>(null);
  const total = ingredientTotal(recipe, ingredient);
  if (!total) return <Text>{messages.refusals.notScalable}</Text>;

  function apply(): void {
    const result = batchForIngredient(recipe, ingredient, typed);
    if (result.ok) {
      onChange(result.batch);
      onClose();
    } else if (result.reason === "outOfRange") {
      setError(
        messages.outOfRange(formatAmount(result.min, language), formatAmount(result.max, language)),
      );
    } else {
      setError(messages.refusals[result.reason]);
    }
  }

  const showsUnit = total.unit === "g" || total.unit === "ml";
  return (
    <>
      <Text>{messages.recipeTakes(describeLine(total, ingredient, language))}</Text>
      <Field
        label={messages.iHave}
        inputMode="decimal"
        after={showsUnit && <Text className="px-3">{total.unit}</Text>}
        error={error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={apply}
      />
      <Button label={messages.apply} onPress={apply} />
    </>
  );
}
