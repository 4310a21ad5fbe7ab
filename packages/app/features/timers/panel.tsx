import { useAtom, useAtomValue } from "jotai";
import type { ReactElement } from "react";
import { isTimersPanelOpenAtom, timersAtom } from "../../atoms/timers";
import { Sheet } from "../../components/sheet";
import { AlertAccessNotice } from "../../components/timing/alert-access-notice";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";
import { TimerCard } from "./card";
import { TimerForm } from "./form";

export function TimersPanel(): ReactElement | null {
  const messages = useMessages(timerMessages);
  const [isOpen, setOpen] = useAtom(isTimersPanelOpenAtom);
  const timers = useAtomValue(timersAtom);
  if (!isOpen) return null;

  return (
    <Sheet title={messages.title} onClose={() => setOpen(false)}>
      {timers.map((timer) => (
        <TimerCard key={timer.id} timer={timer} />
      ))}
      <TimerForm />
      <AlertAccessNotice />
    </Sheet>
  );
}
