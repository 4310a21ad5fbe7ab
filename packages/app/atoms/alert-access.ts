import { atom } from "jotai";
import { timerMessages } from "../messages/timers";
import { notify } from "../notify";
import { languageAtom, servicesAtom } from "./services";
import { changeSettingsAtom, settingsAtom } from "./settings";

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
    notify("warning", timerMessages[get(languageAtom)].alertsOffHint);
    set(changeSettingsAtom, { hasSeenAlertsOffHint: true });
  }
  if (isAllowed && !isExact && !hasSeenExactAlarmsQuestion) {
    set(isAskingForExactAlarmsAtom, true);
    set(changeSettingsAtom, { hasSeenExactAlarmsQuestion: true });
  }
});
