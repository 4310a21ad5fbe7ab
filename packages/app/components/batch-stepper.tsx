import type { Recipe } from "@mitron/domain/catalogue";
import { type Batch, YIELD_LIMITS } from "@mitron/domain/quantities";
import { Chip, Stepper } from "@mitron/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { batchMessages, describeBatch } from "../messages/batch";
import { useLanguage, useMessages } from "../messages/bilingual";

/** Doubling sixty biscuits should not take sixty taps. */
const SHORTCUTS = [
  { label: "× ½", times: 0.5 },
  { label: "× 1", times: 1 },
  { label: "× 2", times: 2 },
  { label: "× 3", times: 3 },
];

type Props = {
  recipe: Pick<Recipe, "baseYield" | "yieldUnit">;
  batch: Batch;
  onChange: (batch: Batch) => void;
};

export function BatchStepper({
  recipe: { baseYield, yieldUnit },
  batch,
  onChange,
}: Props): ReactElement {
  const messages = useMessages(batchMessages);
  const language = useLanguage();
  const { min, max } = YIELD_LIMITS[yieldUnit];

  // A mould or an ingredient can leave the yield fractional, or past its limits.
  const fewer = Math.min(Math.ceil(batch.yield) - 1, max);
  const more = Math.floor(batch.yield) + 1;
  const choose = (count: number): void => onChange({ yield: count, basis: null });
  const shortcuts = SHORTCUTS.map(({ label, times }) => ({
    label,
    count: Math.ceil(baseYield * times),
  })).filter(({ count }) => count <= max);

  return (
    <View className="gap-3">
      <Stepper
        value={describeBatch(batch, yieldUnit, language)}
        down={{ label: messages.fewer, disabled: fewer < min, onPress: () => choose(fewer) }}
        up={{ label: messages.more, disabled: more > max, onPress: () => choose(more) }}
      />
      {yieldUnit === "pieces" && (
        <View className="flex-row gap-2">
          {shortcuts.map(({ label, count }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              checked={!batch.basis && batch.yield === count}
              className="flex-1 px-0"
              onPress={() => choose(count)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
