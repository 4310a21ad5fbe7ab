import { Confirmation } from "@mitron/ui";
import { useAtom } from "jotai";
import type { ReactElement } from "react";
import { isAskingForExactAlarmsAtom } from "../../atoms/alert-access";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";
import { useServices } from "../../provider/services";

/** Android opens a bare settings page for this permission, so the reason comes first. */
export function ExactAlarmsQuestion(): ReactElement | null {
  const messages = useMessages(timerMessages);
  const { alerts } = useServices();
  const [isAsking, setAsking] = useAtom(isAskingForExactAlarmsAtom);
  if (!isAsking) return null;

  function allow(): void {
    setAsking(false);
    alerts.requestExact();
  }

  return (
    <Confirmation
      look="primary"
      question={messages.exactAlarms}
      onConfirm={allow}
      onCancel={() => setAsking(false)}
    />
  );
}
