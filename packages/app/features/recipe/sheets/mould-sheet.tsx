import type { Mould, Recipe } from "@mitron/domain/catalogue";
import { type Batch, batchForTypedMould } from "@mitron/domain/quantities";
import { Button, Chip, Field, FieldError, Text, Wrap } from "@mitron/ui";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Sheet } from "../../../components/sheet";
import { batchMessages, describeMould, mouldSizes } from "../../../messages/batch";
import { useLanguage, useMessages } from "../../../messages/bilingual";

const SHAPES = ["round", "square", "rectangle"] as const;

type Props = {
  recipe: Recipe;
  mould: Mould;
  onChange: (batch: Batch) => void;
  onClose: () => void;
};

export function MouldSheet(props: Props): ReactElement {
  return (
    <Sheet title={useMessages(batchMessages).myMould} onClose={props.onClose}>
      <MouldForm {...props} />
    </Sheet>
  );
}

function MouldForm({ recipe, mould, onChange, onClose }: Props): ReactElement {
  const messages = useMessages(batchMessages);
  const language = useLanguage();
  const [firstSize = "", firstWidth = ""] = mouldSizes(mould, language);
  const [shape, setShape] = useState(mould.shape);
  const [size, setSize] = useState(firstSize);
  const [width, setWidth] = useState(firstWidth);
  const [error, setError] = useState<string | null>(null);

  function apply(): void {
    const result = batchForTypedMould(recipe, shape, size, width);
    if (result.ok) {
      onChange(result.batch);
      onClose();
    } else if (result.reason === "outOfRange") {
      setError(
        messages.outOfRange(
          describeMould(result.min, language),
          describeMould(result.max, language),
        ),
      );
    } else {
      setError(messages.refusals[result.reason]);
    }
  }

  const inCentimetres = {
    className: "flex-1",
    inputMode: "decimal",
    selectTextOnFocus: true,
    after: <Text className="px-3">cm</Text>,
    onSubmitEditing: apply,
  } as const;

  return (
    <>
      {recipe.mould && <Text>{messages.mouldOfRecipe(describeMould(recipe.mould, language))}</Text>}
      <Wrap>
        {SHAPES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={messages.shapes[option]}
            checked={option === shape}
            onPress={() => setShape(option)}
          />
        ))}
      </Wrap>
      <View className="flex-row gap-3">
        <Field
          {...inCentimetres}
          label={messages.sizes[shape]}
          value={size}
          onChangeText={setSize}
        />
        {shape === "rectangle" && (
          <Field {...inCentimetres} label={messages.width} value={width} onChangeText={setWidth} />
        )}
      </View>
      <FieldError message={error} />
      <Button label={messages.apply} onPress={apply} />
    </>
  );
}
