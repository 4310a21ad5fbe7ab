import { cancelTimer, pauseTimer, resumeTimer, type Timer } from "@mitron/domain/timers";
import { Button, Icon, RoundButton, Text } from "@mitron/ui";
import { ChevronRightIcon, PauseIcon, PlayIcon, XIcon } from "@mitron/ui/icons";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { summariesByIdAtom } from "../../atoms/catalogue";
import { underWayAtom } from "../../atoms/progress";
import { addTimeAtom, isTimersPanelOpenAtom, timersAtom } from "../../atoms/timers";
import { Countdown } from "../../components/timing/countdown";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { timerMessages } from "../../messages/timers";
import { openCooking } from "../../navigation";
import { notify } from "../../notify";

const GROUNDS: Record<Timer["state"], string> = {
  running: "bg-tint",
  paused: "bg-warning-tint",
  done: "bg-danger-tint",
};

export function TimerCard({ timer }: { timer: Timer }): ReactElement {
  const { id, state, recipeId } = timer;
  const messages = useMessages(timerMessages);
  const common = useMessages(commonMessages);
  const summaries = useAtomValue(summariesByIdAtom);
  const changeTimers = useSetAtom(timersAtom);
  const addTime = useSetAtom(addTimeAtom);

  const named = (action: string): string => `${action}, ${timer.label}`;
  const apply = (change: typeof pauseTimer): boolean =>
    changeTimers((timers) => change(timers, id, Date.now()));

  function addMinute(): void {
    const refusal = addTime(id, 60);
    if (refusal) notify("warning", messages.refusals[refusal]);
  }

  return (
    <View className={`gap-1 rounded-2xl p-3 ${GROUNDS[state]}`}>
      <TimerTitle timer={timer} />
      {recipeId !== null && !summaries.has(recipeId) && (
        <Text look="detail">{common.withdrawn}</Text>
      )}
      <View className="flex-row flex-wrap items-center justify-between gap-1">
        <View>
          {state !== "running" && (
            <Text look="detail" className="font-semibold">
              {messages[state]}
            </Text>
          )}
          <Countdown timer={timer} className="text-2xl" />
        </View>
        <View className="flex-row items-center gap-1">
          <Button
            look="outline"
            label={messages.addMinute}
            aria-label={named(messages.addMinute)}
            className="px-2"
            onPress={addMinute}
          />
          {state === "running" && (
            <RoundButton
              look="outline"
              icon={PauseIcon}
              label={named(messages.pause)}
              onPress={() => apply(pauseTimer)}
            />
          )}
          {state === "paused" && (
            <RoundButton
              look="primary"
              icon={PlayIcon}
              label={named(messages.resume)}
              onPress={() => apply(resumeTimer)}
            />
          )}
          <RoundButton
            look={state === "done" ? "danger" : "outline"}
            icon={XIcon}
            label={named(state === "done" ? messages.dismiss : messages.cancel)}
            onPress={() => apply(cancelTimer)}
          />
        </View>
      </View>
    </View>
  );
}

/** Leads back to the timer's recipe, for a cook who has two on the go. */
function TimerTitle({ timer: { number, label, recipeId } }: { timer: Timer }): ReactElement {
  const progress = useAtomValue(underWayAtom).find((place) => place.recipeId === recipeId);
  const setPanelOpen = useSetAtom(isTimersPanelOpenAtom);
  const title = `${number} · ${label}`;
  if (!progress) return <Text look="strong">{title}</Text>;

  return (
    <Pressable
      role="link"
      className="-mt-3 min-h-12 flex-row items-center gap-1 pt-3 active:opacity-70"
      onPress={() => {
        setPanelOpen(false);
        openCooking(progress.recipeId);
      }}
    >
      <Text look="strong" className="shrink">
        {title}
      </Text>
      <Icon glyph={ChevronRightIcon} />
    </Pressable>
  );
}
