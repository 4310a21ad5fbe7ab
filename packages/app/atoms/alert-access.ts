import { atom } from "jotai";
import { toast } from "sonner-native";
import { timerMessages } from "../messages/timers";
import { languageAtom, servicesAtom } from "./services";
import { changeSettingsAtom, settingsAtom } from "./settings";

const HINT_MS = 8000;

export const alertAccessAtom = atom({ isAllowed: true, isExact: true });

export const isAskingForExactAlarmsAtom = atom(false);

/** Never prompts: on Android a prompt is a trip to the background, so this would loop. */
export const readAlertAccessAtom = atom(null, async (get, set): Promise<void> => {
  const { alerts } = get(servicesAtom);
  const [isAllowed, isExact] = await Promise.all([alerts.isAllowed(), alerts.isExact()]);
  set(alertAccessAtom, { isAllowed, isExact });
});

/** For when the baker first needs an alert. Each question is put once. */
export const askForAlertsAtom = atom(null, async (get, set): Promise<void> => {
  if (!get(settingsAtom).hasSeenAlertsOffHint) await get(servicesAtom).alerts.requestPermission();
  await set(readAlertAccessAtom);

  const { isAllowed, isExact } = get(alertAccessAtom);
  const { hasSeenAlertsOffHint, hasSeenExactAlarmsQuestion } = get(settingsAtom);
  if (!isAllowed && !hasSeenAlertsOffHint) {
    toast.warning(timerMessages[get(languageAtom)].alertsOffHint, { duration: HINT_MS });
    set(changeSettingsAtom, { hasSeenAlertsOffHint: true });
  }
  if (isAllowed && !isExact && !hasSeenExactAlarmsQuestion) {
    set(isAskingForExactAlarmsAtom, true);
    set(changeSettingsAtom, { hasSeenExactAlarmsQuestion: true });
  }
});
