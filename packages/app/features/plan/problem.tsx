import type { Plan } from "@mitron/domain/planning";
import { Button, Panel } from "@mitron/ui";
import { HourglassIcon, MoonIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { useMessages } from "../../messages/bilingual";
import { planMessages } from "../../messages/plan";
import { timeMessages } from "../../messages/time";

type Props = { plan: Plan; onServeAt: (serveAt: number) => void };

export function PlanProblem({
  plan: { status, earliestServeAt },
  onServeAt,
}: Props): ReactElement | null {
  const messages = useMessages(planMessages);
  const time = useMessages(timeMessages);
  if (status === "fine") return null;

  return (
    <Panel
      tone="warning"
      icon={status === "nightWork" ? MoonIcon : HourglassIcon}
      title={messages.problems[status]}
    >
      {earliestServeAt !== null && (
        <Button
          look="outline"
          label={messages.serveInstead(time.day(earliestServeAt), time.clock(earliestServeAt))}
          onPress={() => onServeAt(earliestServeAt)}
        />
      )}
    </Panel>
  );
}
