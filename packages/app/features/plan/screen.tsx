import { Button, Card, Panel, SwitchRow, Text } from "@mitron/ui";
import { CalendarClockIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { OpenRecipe } from "../../catalogue/scaled-lines";
import { BackHeader, Page, PageScroll } from "../../components/page";
import { AlertAccessNotice } from "../../components/timing/alert-access-notice";
import { useBatch } from "../../hooks/use-batch";
import { useStartCooking } from "../../hooks/use-start-cooking";
import { describeBatch } from "../../messages/batch";
import { useLanguage, useMessages } from "../../messages/bilingual";
import { planMessages } from "../../messages/plan";
import { PlanProblem } from "./problem";
import { Schedule } from "./schedule";
import { ServingTime } from "./serving-time";
import { usePlanning } from "./use-planning";

export function PlanScreen({ recipe }: OpenRecipe): ReactElement {
  const messages = useMessages(planMessages);
  const language = useLanguage();
  const [batch] = useBatch(recipe);
  const { plan, serveAt, setServeAt, isKept, hasReminders, keep, remove } = usePlanning(
    recipe,
    batch,
  );
  const startCooking = useStartCooking(recipe, batch);
  const isPossible = plan.status !== "tooLate";

  // No button takes the place of "Keep", so that a double tap does nothing more.
  const footer = isKept ? (
    <Panel icon={CalendarClockIcon} title={messages.kept} />
  ) : (
    <Button size="large" label={messages.keep} onPress={() => keep(hasReminders)} />
  );

  return (
    <Page footer={isPossible && <View className="flex-1">{footer}</View>}>
      <BackHeader title={messages.title} />
      <PageScroll className="gap-4 pt-0">
        <Text look="strong">
          {recipe.title}, {describeBatch(batch, recipe.yieldUnit, language)}
        </Text>
        <ServingTime serveAt={serveAt} onChange={setServeAt} />
        <PlanProblem plan={plan} onServeAt={setServeAt} />
        {isPossible && (
          <>
            <Card>
              <SwitchRow
                title={messages.reminders}
                caption={messages.remindersCaption}
                isOn={hasReminders}
                onChange={keep}
              />
            </Card>
            {hasReminders && <AlertAccessNotice />}
            <Schedule
              recipe={recipe}
              blocks={plan.blocks}
              serveAt={serveAt}
              onStartAt={startCooking}
            />
            {isKept && <Button look="danger-soft" label={messages.remove} onPress={remove} />}
          </>
        )}
      </PageScroll>
    </Page>
  );
}
