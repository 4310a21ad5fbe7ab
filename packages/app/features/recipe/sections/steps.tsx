import type { Recipe } from "@mitron/domain/catalogue";
import { Group, TitledSection } from "@mitron/ui";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { byPreparation } from "../../../catalogue/by-preparation";
import { NumberedBubble, Timeline } from "../../../components/timeline";
import { useMessages } from "../../../messages/bilingual";
import { recipeMessages } from "../../../messages/recipe";

type Props = { recipe: Recipe; onStartAt: (stepIndex: number) => void };

export function Steps({ recipe, onStartAt }: Props): ReactElement {
  const messages = useMessages(recipeMessages);
  return (
    <TitledSection title={messages.stepCount(recipe.steps.length)} caption={messages.stepsHint}>
      {byPreparation(recipe, recipe.steps).map(({ title, preparationIndex, items }) => (
        <Group key={preparationIndex} title={title}>
          <Timeline>
            {items.map((step) => (
              <Pressable
                key={step.index}
                role="button"
                className="active:opacity-70"
                onPress={() => onStartAt(step.index)}
              >
                <NumberedBubble number={step.index + 1} text={step.text} />
              </Pressable>
            ))}
          </Timeline>
        </Group>
      ))}
    </TitledSection>
  );
}
