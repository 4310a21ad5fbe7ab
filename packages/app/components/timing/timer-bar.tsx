import { dismissTimer, type Timer } from "@mitron/domain/timers";
import { BAR_FONT_SCALE, Icon, mergeClasses, Text } from "@mitron/ui";
import { BellRingIcon, PauseIcon } from "@mitron/ui/icons";
import { useIsFocused } from "expo-router";
import { useAtom, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { isTimersPanelOpenAtom, timersAtom } from "../../atoms/timers";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";
import { Countdown } from "./countdown";

const GROUNDS: Record<Timer["state"], string> = {
  running: "bg-ink",
  paused: "bg-warning",
  done: "bg-danger",
};

/** A long label hides the word for the state, and colour alone must not carry it. */
const STATE_ICONS = { paused: PauseIcon, done: BellRingIcon };

/** A tap dismisses a timer that is done, and opens the panel for any other. */
export function TimerBar(): ReactElement | null {
  const messages = useMessages(timerMessages);
  const [timers, changeTimers] = useAtom(timersAtom);
  const setPanelOpen = useSetAtom(isTimersPanelOpenAtom);
  if (!useIsFocused() || timers.length === 0) return null;

  function press({ id, state }: Timer): void {
    if (state === "done") changeTimers((all) => dismissTimer(all, id));
    else setPanelOpen(true);
  }

  return (
    <View className="flex-row gap-2 px-4 py-2">
      {timers.map((timer) => (
        <Pressable
          key={timer.id}
          role="button"
          accessibilityHint={timer.state === "done" ? messages.dismiss : messages.title}
          className={mergeClasses(
            "min-h-12 flex-1 items-center justify-center rounded-2xl px-2 py-1 active:opacity-70",
            GROUNDS[timer.state],
          )}
          onPress={() => press(timer)}
        >
          <View className="max-w-full flex-row items-center gap-1">
            {timer.state !== "running" && (
              <Icon glyph={STATE_ICONS[timer.state]} colour="card" size={14} />
            )}
            <Text
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_FONT_SCALE}
              className="shrink text-xs font-medium text-card"
            >
              {timer.number} ·{" "}
              {timer.state === "running"
                ? timer.label
                : `${timer.label} · ${messages[timer.state]}`}
            </Text>
          </View>
          <Countdown
            timer={timer}
            className={mergeClasses("text-card", timers.length > 2 ? "text-base" : "text-xl")}
          />
        </Pressable>
      ))}
    </View>
  );
}
