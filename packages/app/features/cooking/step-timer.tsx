import { findStepTimer, formatCountdown } from "@mitron/domain/timers";
import { Button, Icon } from "@mitron/ui";
import { PauseIcon, TimerIcon } from "@mitron/ui/icons";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { View } from "react-native";
import { startTimerAtom, type TimerOrigin, timersAtom } from "../../atoms/timers";
import { Countdown } from "../../components/timing/countdown";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import { timerMessages } from "../../messages/timers";
import { notify } from "../../notify";

export function StepTimer({
  origin,
  seconds,
}: {
  origin: TimerOrigin;
  seconds: number;
}): ReactElement {
  const messages = useMessages(cookingMessages);
  const { refusals } = useMessages(timerMessages);
  const timer = findStepTimer(useAtomValue(timersAtom), origin);
  const startTimer = useSetAtom(startTimerAtom);

  function start(): void {
    const { refusal } = startTimer({ ...origin, durationSec: seconds, isSuggested: true });
    if (refusal) notify("warning", refusals[refusal]);
  }

  if (!timer)
    return (
      <Button
        size="large"
        icon={TimerIcon}
        className="bg-ink px-2"
        label={messages.startTimer(formatCountdown(seconds))}
        onPress={start}
      />
    );
  return (
    <View
      accessible
      role="timer"
      className="min-h-14 flex-row items-center justify-center gap-2 rounded-full border border-outline bg-card"
    >
      <Icon glyph={timer.state === "paused" ? PauseIcon : TimerIcon} size={26} />
      <Countdown timer={timer} className="text-3xl" />
    </View>
  );
}
