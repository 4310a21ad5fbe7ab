import {
  cancelTimer,
  isActive,
  pauseTimer,
  remainingSeconds,
  resumeTimer,
  type Timer,
  type TimerRefusal,
} from "@mitron/domain/timers";
import { pickTimers, type TimerCommand } from "@mitron/domain/voice";
import { atom } from "jotai";
import type { AppStore } from "../../../atoms/services";
import { addTimeAtom, startTimerAtom, type TimerRequest, timersAtom } from "../../../atoms/timers";
import { timerMessages } from "../../../messages/timers";
import { type Reply, reply } from "./reply";

/** People repeat themselves over an alarm, and the second "stop minuteur" must spare the oven. */
const REPETITION_MS = 5000;
const lastSilenceAtom = atom(0);

const CHANGES = { stopTimer: cancelTimer, pauseTimer, resumeTimer };

export function startByVoice(store: AppStore, request: TimerRequest): Reply {
  const { refusal, timer } = store.set(startTimerAtom, request);
  if (refusal) return refuse(refusal);
  if (!timer) return controlTimers(store, { type: "timeLeft" });
  return reply((messages) => messages.started(timer.number, timer.durationSec));
}

export function controlTimers(store: AppStore, command: TimerCommand): Reply {
  const pick = pickTimers(command, store.get(timersAtom));
  if (pick.status === "none") return reply((messages) => messages.noTimer);

  const numbers = pick.timers.map(({ number }) => number);
  if (pick.status === "ambiguous")
    return { ...reply((messages) => messages.whichTimer(numbers)), awaitsTimerFor: command };

  const refusal = pick.timers.map(({ id }) => apply(store, command, id)).find(Boolean);
  if (refusal) return refuse(refusal);
  if (command.type === "stopTimer")
    return reply((messages) => numbers.map(messages.stopped).join(" "));
  return report(store.get(timersAtom).filter(({ number }) => numbers.includes(number)));
}

export function stopTimers(store: AppStore, command: TimerCommand): Reply | null {
  if (command.target) return controlTimers(store, command);
  const isRinging = !store.get(timersAtom).every(isActive);
  if (!isRinging && Date.now() - store.get(lastSilenceAtom) > REPETITION_MS)
    return controlTimers(store, command);
  silenceTimers(store);
  return null;
}

export function silenceTimers(store: AppStore): void {
  if (store.get(timersAtom).every(isActive)) return;
  store.set(lastSilenceAtom, Date.now());
  store.set(timersAtom, (timers) => timers.filter(isActive));
}

function apply(store: AppStore, command: TimerCommand, id: string): TimerRefusal | null {
  if (command.type === "addTime") return store.set(addTimeAtom, id, command.seconds);
  if (command.type === "timeLeft") return null;
  const change = CHANGES[command.type];
  store.set(timersAtom, (timers) => change(timers, id, Date.now()));
  return null;
}

function report(timers: Timer[]): Reply {
  const now = Date.now();
  return reply(({ timerStates }) =>
    timers
      .map((timer) => timerStates[timer.state](timer.number, remainingSeconds(timer, now)))
      .join(" "),
  );
}

function refuse(refusal: TimerRefusal): Reply {
  return reply((_messages, language) => timerMessages[language].refusals[refusal]);
}
