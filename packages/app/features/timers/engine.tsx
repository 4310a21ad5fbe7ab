import type { Alert } from "@mitron/domain/services";
import { isRunning, nextSettleAt, ringingTimers, settleTimers } from "@mitron/domain/timers";
import { announce } from "@mitron/ui";
import { atom, useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { alertAccessAtom } from "../../atoms/alert-access";
import { foregroundSinceAtom, isForegroundAtom } from "../../atoms/foreground";
import { languageAtom } from "../../atoms/services";
import { settingsAtom } from "../../atoms/settings";
import { timersAtom } from "../../atoms/timers";
import { useScheduledAlerts } from "../../hooks/use-scheduled-alerts";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";
import { useServices } from "../../provider/services";

const CHECK_EVERY_MS = 250;

/** Apart, so that no other setting makes the phone schedule its alerts again. */
const timerSoundAtom = atom((get) => get(settingsAtom).timerSound);

const timerAlertsAtom = atom((get): Alert[] =>
  get(timersAtom)
    .filter(isRunning)
    .map(({ notificationId, endsAt, label, recipeId, stepIndex }) => ({
      kind: "timer",
      id: notificationId,
      at: endsAt,
      title: timerMessages[get(languageAtom)].doneAlert,
      body: label,
      sound: get(timerSoundAtom),
      target: recipeId === null || stepIndex === null ? null : { recipeId, stepIndex },
    })),
);

/** Makes the phone follow the timers, whichever screen is showing. */
export function TimerEngine(): null {
  useExpiry();
  useScheduledAlerts("timer", useAtomValue(timerAlertsAtom));
  useRinging();
  return null;
}

function useExpiry(): void {
  const [timers, changeTimers] = useAtom(timersAtom);
  const isWatching = useAtomValue(isForegroundAtom) && nextSettleAt(timers) !== null;

  // It watches the clock instead of sleeping until the end, since the clock can be changed.
  useEffect(() => {
    if (!isWatching) return;
    const settle = (): boolean => changeTimers((all) => settleTimers(all, Date.now()));
    settle();
    const interval = setInterval(settle, CHECK_EVERY_MS);
    return () => clearInterval(interval);
  }, [isWatching, changeTimers]);
}

function useRinging(): void {
  const { doneAlert } = useMessages(timerMessages);
  const { alarm, system } = useServices();
  const { isAllowed } = useAtomValue(alertAccessAtom);
  const timerSound = useAtomValue(timerSoundAtom);
  const ringing = ringingTimers(
    useAtomValue(timersAtom),
    useAtomValue(foregroundSinceAtom),
    isAllowed,
  );
  const announcement = ringing.map(({ label }) => `${doneAlert}, ${label}.`).join(" ");

  useEffect(() => {
    if (announcement === "") return;
    announce(announcement);
    alarm.ring(timerSound);
    // The ringing stops when the phone locks.
    const letSleep = system.keepAwake("ringing");
    return () => {
      alarm.stop();
      letSleep();
    };
  }, [alarm, system, announcement, timerSound]);
}
