import type { Recipe } from "@mitron/domain/catalogue";
import type { PlanBlock } from "@mitron/domain/planning";
import { BAR_FONT_SCALE, Text } from "@mitron/ui";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { useMessages } from "../../messages/bilingual";
import { planMessages } from "../../messages/plan";
import { timeMessages } from "../../messages/time";

type Props = { recipe: Recipe; block: PlanBlock; onPress: () => void };

export function BlockRow({ recipe, block, onPress }: Props): ReactElement {
  const { start, end, wait, atNight } = block;
  const messages = useMessages(planMessages);
  const time = useMessages(timeMessages);
  const base = recipe.preparations[block.preparationIndex]?.base;
  const between = (from: number, to: number): string =>
    time.duration(Math.ceil((to - from) / 60_000));
  const phases = [
    end > start && messages.work(between(start, end)),
    wait && messages.waits[wait.kind](between(end, wait.end)),
  ];

  return (
    <Pressable
      role="button"
      className="flex-row gap-3 px-4 py-3 active:opacity-70"
      onPress={onPress}
    >
      <View className="min-w-16">
        <Text
          look="strong"
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          className={atNight ? "text-warning" : "text-brand"}
        >
          {time.clock(start)}
        </Text>
        {atNight && (
          <Text look="detail" maxFontSizeMultiplier={BAR_FONT_SCALE} className="text-warning">
            {messages.atNight}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <Text look="strong">{block.title}</Text>
        <Text look="detail" numberOfLines={2}>
          {[base?.title, recipe.steps[block.stepIndex]?.text].filter(Boolean).join(" · ")}
        </Text>
        <Text look="detail" className="font-semibold text-brand">
          {phases.filter(Boolean).join(messages.andThen)}
        </Text>
      </View>
    </Pressable>
  );
}
