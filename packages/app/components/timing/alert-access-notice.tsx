import { Button, Panel, Text } from "@mitron/ui";
import { BellOffIcon, BellRingIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { alertAccessAtom } from "../../atoms/alert-access";
import { settingsAtom } from "../../atoms/settings";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { timerMessages } from "../../messages/timers";
import { useServices } from "../../provider/services";

/** Says what keeps alerts from arriving on time, if anything does, and leads to the cure. */
export function AlertAccessNotice(): ReactElement | null {
  const { alertsOff, alertsOffHint, exactAlarms } = useMessages(timerMessages);
  const common = useMessages(commonMessages);
  const { alerts, system } = useServices();
  const { isAllowed, isExact } = useAtomValue(alertAccessAtom);
  const { hasSeenAlertsOffHint: hasRefused } = useAtomValue(settingsAtom);

  if (!isAllowed && hasRefused) {
    return (
      <Panel tone="warning" icon={BellOffIcon} title={alertsOff}>
        <Text look="detail">{alertsOffHint}</Text>
        <Button look="outline" label={common.openSettings} onPress={() => system.openSettings()} />
      </Panel>
    );
  }
  if (isAllowed && !isExact) {
    return (
      <Panel tone="warning" icon={BellRingIcon} title={exactAlarms.title}>
        <Text look="detail">{exactAlarms.body}</Text>
        <Button look="outline" label={exactAlarms.confirm} onPress={() => alerts.requestExact()} />
      </Panel>
    );
  }
  return null;
}
