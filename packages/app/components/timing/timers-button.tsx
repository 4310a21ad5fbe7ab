import { RoundButton } from "@mitron/ui";
import { TimerIcon } from "@mitron/ui/icons";
import { useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { isTimersPanelOpenAtom } from "../../atoms/timers";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";

export function TimersButton({ look }: { look: "outline" | "plain" }): ReactElement {
  const messages = useMessages(timerMessages);
  const setPanelOpen = useSetAtom(isTimersPanelOpenAtom);
  return (
    <RoundButton
      look={look}
      icon={TimerIcon}
      label={messages.title}
      onPress={() => setPanelOpen(true)}
    />
  );
}
