import type { Ingredient } from "@mitron/domain/catalogue";
import { type Batch, describeLine, formatAmount, nameFor } from "@mitron/domain/quantities";
import { Group, RuledCard, Text, TitledSection } from "@mitron/ui";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { byPreparation } from "../../../catalogue/by-preparation";
import {
  type OpenRecipe,
  remarksOn,
  type ScaledLine,
  scaledLines,
} from "../../../catalogue/scaled-lines";
import { useLanguage, useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";
import { LeftoverSheet } from "../sheets/leftover-sheet";

type Props = { open: OpenRecipe; batch: Batch; onChange: (batch: Batch) => void };

export function Ingredients({ open, batch, onChange }: Props): ReactElement {
  const messages = useMessages(recipeMessages);
  const [tapped, setTapped] = useState<Ingredient | null>(null);
  return (
    <TitledSection title={messages.ingredients} caption={messages.ingredientsHint}>
      {byPreparation(open.recipe, scaledLines(open, batch)).map(
        ({ title, preparationIndex, items }) => (
          <Group key={preparationIndex} title={title}>
            <RuledCard>
              {items.map((line) => (
                <IngredientRow
                  key={line.index}
                  line={line}
                  onPress={() => setTapped(line.ingredient)}
                />
              ))}
            </RuledCard>
          </Group>
        ),
      )}
      {tapped && (
        <LeftoverSheet
          recipe={open.recipe}
          ingredient={tapped}
          onChange={onChange}
          onClose={() => setTapped(null)}
        />
      )}
    </TitledSection>
  );
}

function IngredientRow({ line, onPress }: { line: ScaledLine; onPress: () => void }): ReactElement {
  const language = useLanguage();
  const remarks = remarksOn(line);
  return (
    <Pressable
      role="button"
      aria-label={describeLine(line, line.ingredient, language)}
      accessibilityHint={remarks}
      className="min-h-12 flex-row items-center gap-3 px-4 py-2 active:opacity-70"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text>{nameFor(line, line.ingredient)}</Text>
        {remarks ? <Text look="detail">{remarks}</Text> : null}
      </View>
      <Text look="strong" className="max-w-[50%] text-right">
        {formatAmount(line, language)}
      </Text>
    </Pressable>
  );
}
