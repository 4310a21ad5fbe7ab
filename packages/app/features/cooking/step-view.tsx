import type { Step } from "@mitron/domain/catalogue";
import { Card, Panel, Text } from "@mitron/ui";
import { LifeBuoyIcon, LightbulbIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { lessonsByIdAtom } from "../../atoms/catalogue";
import { preparationName } from "../../catalogue/by-preparation";
import { BatchRemarks } from "../../components/batch-remarks";
import { LessonRow } from "../../components/lesson-row";
import { describeBatch } from "../../messages/batch";
import { useLanguage, useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import { StepAmounts } from "./step-amounts";
import { StepMedia } from "./step-media";
import { StepTimer } from "./step-timer";
import type { CookingSession } from "./use-session";

const SMALLEST_PICTURE = 112;
const SPACING = 36;

type Props = { session: CookingSession; step: Step; visibleHeight?: number };

export function StepView({ session, step, visibleHeight }: Props): ReactElement {
  const { recipe, batch } = session;
  const messages = useMessages(cookingMessages);
  const language = useLanguage();
  const lesson = useAtomValue(lessonsByIdAtom).get(step.techniqueId ?? "");
  const isLayingOut = step.index === 0;

  // Floury hands cannot scroll, so the picture gives way to the text, its amounts and its timer.
  const [essentialsHeight, setEssentialsHeight] = useState(0);
  const roomForPicture =
    visibleHeight && Math.max(SMALLEST_PICTURE, visibleHeight - essentialsHeight - SPACING);

  return (
    <>
      <StepMedia
        session={session}
        step={step}
        posterKey={lesson?.video?.posterKey}
        maxHeight={isLayingOut ? undefined : roomForPicture}
      />
      <View
        className="gap-4"
        onLayout={({ nativeEvent }) => setEssentialsHeight(nativeEvent.layout.height)}
      >
        <View className="gap-1">
          <Text look="detail" className="font-semibold">
            {isLayingOut
              ? describeBatch(batch, recipe.yieldUnit, language)
              : preparationName(recipe, step.preparationIndex)}
          </Text>
          <Text className="text-[22px] font-medium leading-[30px] text-ink">{step.text}</Text>
        </View>
        {isLayingOut && <BatchRemarks recipe={recipe} batch={batch} />}
        <StepAmounts recipe={recipe} lines={session.stepLines} />
        {step.suggestedTimerSec !== null && (
          <StepTimer origin={session.timerOrigin} seconds={step.suggestedTimerSec} />
        )}
      </View>
      {step.tip !== null && (
        <Panel icon={LightbulbIcon} title={messages.tip}>
          <Text className="text-lg">{step.tip}</Text>
        </Panel>
      )}
      {step.rescue !== null && (
        <Panel tone="warning" icon={LifeBuoyIcon} title={messages.rescue}>
          <Text className="text-lg">{step.rescue}</Text>
        </Panel>
      )}
      {lesson && (
        <Card>
          <LessonRow lesson={lesson} caption={messages.lesson} />
        </Card>
      )}
    </>
  );
}
