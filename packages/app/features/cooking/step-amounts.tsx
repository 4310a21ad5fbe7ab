import type { Recipe } from "@mitron/domain/catalogue";
import { describeLine } from "@mitron/domain/quantities";
import { Heading, Text, Wrap } from "@mitron/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { byPreparation } from "../../catalogue/by-preparation";
import { remarksOn, type ScaledLine } from "../../catalogue/scaled-lines";
import { useLanguage } from "../../messages/bilingual";

export function StepAmounts({
  recipe,
  lines,
}: {
  recipe: Recipe;
  lines: ScaledLine[];
}): ReactElement[] {
  const groups = byPreparation(recipe, lines);
  return groups.map(({ title, preparationIndex, items }) => (
    <View key={preparationIndex} className="gap-2">
      {groups.length > 1 && <Heading look="strong">{title}</Heading>}
      <Wrap>
        {items.map((line) => (
          <AmountChip key={line.index} line={line} />
        ))}
      </Wrap>
    </View>
  ));
}

function AmountChip({ line }: { line: ScaledLine }): ReactElement {
  const language = useLanguage();
  const remarks = remarksOn(line);
  return (
    <View
      accessible
      className="max-w-full justify-center rounded-2xl border border-outline bg-card px-4 py-2"
    >
      <Text look="heading">{describeLine(line, line.ingredient, language)}</Text>
      {remarks ? <Text look="detail">{remarks}</Text> : null}
    </View>
  );
}
