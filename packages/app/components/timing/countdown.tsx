import {
  formatCountdown,
  formatElapsed,
  remainingSeconds,
  secondsSinceDone,
  type Timer,
} from "@mitron/domain/timers";
import { BAR_FONT_SCALE, Text } from "@mitron/ui";
import { type ReactElement, useSyncExternalStore } from "react";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";

const TICK_MS = 250;

/** The only thing that renders as a timer ticks. The time comes from the clock, never from a count. */
export function Countdown({ timer, className }: { timer: Timer; className: string }): ReactElement {
  const messages = useMessages(timerMessages);
  const text = useSyncExternalStore(subscribeToClock, () =>
    timer.state === "done"
      ? messages.ago(formatElapsed(secondsSinceDone(timer, Date.now())))
      : formatCountdown(remainingSeconds(timer, Date.now())),
  );
  return (
    <Text
      look="strong"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={BAR_FONT_SCALE}
      className={className}
      style={{ fontVariant: ["tabular-nums"] }}
    >
      {text}
    </Text>
  );
}

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_MS);
  return () => clearInterval(interval);
}
