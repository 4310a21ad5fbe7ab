import { RuledCard, TitledSection } from "@mitron/ui";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { comingPlansAtom } from "../../../atoms/plans";
import { RecordRow } from "../../../components/record-row";
import { useMessages } from "../../../messages/bilingual";
import { homeMessages } from "../../../messages/home";
import { timeMessages } from "../../../messages/time";
import { openPlan } from "../../../navigation";

export function PlannedBakes(): ReactElement | null {
  const messages = useMessages(homeMessages);
  const time = useMessages(timeMessages);
  const plans = useAtomValue(comingPlansAtom);
  if (plans.length === 0) return null;

  return (
    <TitledSection title={messages.plans}>
      <RuledCard>
        {plans.map((plan) => (
          <RecordRow
            key={plan.recipeId}
            record={plan}
            caption={`${time.day(plan.serveAt)}, ${time.clock(plan.serveAt)}`}
            onPress={openPlan}
          />
        ))}
      </RuledCard>
    </TitledSection>
  );
}
