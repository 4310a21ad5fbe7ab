import { blocksToRemind } from "@mitron/domain/planning";
import type { Alert } from "@mitron/domain/services";
import { atom, useAtomValue } from "jotai";
import { plansAtom } from "../../atoms/plans";
import { languageAtom } from "../../atoms/services";
import { useScheduledAlerts } from "../../hooks/use-scheduled-alerts";
import { planMessages } from "../../messages/plan";

const remindersAtom = atom((get): Alert[] => {
  const messages = planMessages[get(languageAtom)];
  return get(plansAtom)
    .filter((plan) => plan.hasReminders)
    .flatMap(({ recipeId, title, blocks }) =>
      blocksToRemind(blocks, Date.now()).map((block) => ({
        kind: "reminder",
        id: `${recipeId}-${block.start}`,
        at: block.start,
        title,
        body: messages.reminder(block.title),
        target: { recipeId, stepIndex: block.stepIndex },
      })),
    );
});

/** Makes the phone's reminders follow the kept plans, whichever screen is showing. */
export function PlanReminders(): null {
  useScheduledAlerts("reminder", useAtomValue(remindersAtom));
  return null;
}
