import type { Recipe } from "@mitron/domain/catalogue";
import type { PlanBlock } from "@mitron/domain/planning";
import { BAR_FONT_SCALE, Group, LinkRow, Panel, RuledCard, Text } from "@mitron/ui";
import { CheckIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMessages } from "../../messages/bilingual";
import { planMessages } from "../../messages/plan";
import { timeMessages } from "../../messages/time";

type Props = {
  recipe: Recipe;
  blocks: PlanBlock[];
  serveAt: number;
  onStartAt: (stepIndex: number) => void;
};

export function Schedule({ recipe, blocks, serveAt, onStartAt }: Props): ReactElement {
  const messages = useMessages(planMessages);
  const time = useMessages(timeMessages);
  const days = [...new Set(blocks.map((block) => time.day(block.start)))];

  return (
    <>
      {days.map((day) => (
        <Group key={day} title={day}>
          <RuledCard>
            {blocks
              .filter((block) => time.day(block.start) === day)
              .map((block) => (
                <BlockRow
                  key={`${block.stepIndex}-${block.start}`}
                  block={block}
                  baseTitle={recipe.preparations[block.preparationIndex]?.base?.title}
                  onPress={() => onStartAt(block.stepIndex)}
                />
              ))}
          </RuledCard>
        </Group>
      ))}
      <Panel icon={CheckIcon} title={messages.ready(time.day(serveAt), time.clock(serveAt))} />
    </>
  );
}

type RowProps = { block: PlanBlock; baseTitle?: string; onPress: () => void };

function BlockRow({
  block: { title, start, end, wait, atNight },
  baseTitle,
  onPress,
}: RowProps): ReactElement {
  const messages = useMessages(planMessages);
  const time = useMessages(timeMessages);
  const between = (from: number, to: number): string =>
    time.duration(Math.ceil((to - from) / 60_000));
  const phases = [
    end > start && messages.work(between(start, end)),
    wait && messages.waits[wait.kind](between(end, wait.end)),
  ];

  const clock = (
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
  );
  return (
    <LinkRow
      before={clock}
      title={baseTitle ? `${baseTitle} · ${title}` : title}
      caption={phases.filter(Boolean).join(messages.andThen)}
      onPress={onPress}
    />
  );
}
