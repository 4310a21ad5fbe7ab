import type { Recipe } from "@mitron/domain/catalogue";
import type { PlanBlock } from "@mitron/domain/planning";
import { Group, Panel, RuledCard } from "@mitron/ui";
import { CheckIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { useMessages } from "../../messages/bilingual";
import { planMessages } from "../../messages/plan";
import { timeMessages } from "../../messages/time";
import { BlockRow } from "./block-row";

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
                  recipe={recipe}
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
