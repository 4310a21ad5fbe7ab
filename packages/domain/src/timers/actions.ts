import { settleTimers } from "./settle";
import {
  findStepTimer,
  isActive,
  isRunning,
  MAX_TIMER_SECONDS,
  MAX_TIMERS,
  MIN_TIMER_SECONDS,
  remainingSeconds,
  type Timer,
  type TimerStep,
} from "./timer";

export type NewTimer = Pick<Timer, "id" | "label" | "durationSec" | "isSuggested"> & TimerStep;

export type TimerRefusal = "maximum" | "too-short" | "too-long";

/** A refusal leaves `timers` as they were. */
export type TimerChange = { timers: Timer[]; refusal: TimerRefusal | null };

const TIMER_NUMBERS = Array.from({ length: MAX_TIMERS }, (_, index) => index + 1);

function checkDuration(seconds: number): "too-short" | "too-long" | null {
  if (seconds > MAX_TIMER_SECONDS) return "too-long";
  return seconds >= MIN_TIMER_SECONDS ? null : "too-short";
}

/** A step's own timer is never started twice. */
export function startTimer(timers: Timer[], request: NewTimer, now: number): TimerChange {
  if (request.isSuggested && findStepTimer(timers, request)) return { timers, refusal: null };

  const settled = settleTimers(timers, now);
  const number = availableNumber(settled);
  if (number === undefined) return { timers, refusal: "maximum" };
  const refusal = checkDuration(request.durationSec);
  if (refusal) return { timers, refusal };

  const others = settled.filter((timer) => timer.number !== number);
  const started = runFor({ ...request, number }, request.durationSec, now);
  return { timers: [...others, started].sort((a, b) => a.number - b.number), refusal: null };
}

export function pauseTimer(timers: Timer[], id: string, now: number): Timer[] {
  return settleTimers(timers, now).map((timer) => {
    if (timer.id !== id || !isRunning(timer)) return timer;
    const remainingSec = remainingSeconds(timer, now);
    return { ...timer, state: "paused", remainingSec, endsAt: null, notificationId: null };
  });
}

export function resumeTimer(timers: Timer[], id: string, now: number): Timer[] {
  return timers.map((timer) =>
    timer.id === id && timer.state === "paused" ? runFor(timer, timer.remainingSec, now) : timer,
  );
}

/** Removes a timer in any state. */
export function cancelTimer(timers: Timer[], id: string): Timer[] {
  return timers.filter((timer) => timer.id !== id);
}

/** Removes a timer only if it is done. */
export function dismissTimer(timers: Timer[], id: string): Timer[] {
  return timers.filter((timer) => timer.id !== id || isActive(timer));
}

/** Lengthens a running or paused timer. A done one runs again, for the added time alone. */
export function addTime(timers: Timer[], id: string, seconds: number, now: number): TimerChange {
  const changed = settleTimers(timers, now).map((timer) =>
    timer.id === id ? lengthen(timer, seconds, now) : timer,
  );
  const refusal = changed.map((timer) => checkDuration(timer.durationSec)).find(Boolean);
  return refusal ? { timers, refusal } : { timers: changed, refusal: null };
}

function lengthen(timer: Timer, seconds: number, now: number): Timer {
  if (timer.state === "done") return runFor({ ...timer, durationSec: seconds }, seconds, now);
  const longer = {
    ...timer,
    durationSec: timer.durationSec + seconds,
    remainingSec: timer.remainingSec + seconds,
  };
  return isRunning(longer) ? { ...longer, endsAt: longer.endsAt + seconds * 1000 } : longer;
}

function runFor(timer: NewTimer & { number: number }, seconds: number, now: number): Timer {
  return {
    ...timer,
    state: "running",
    remainingSec: seconds,
    endsAt: now + seconds * 1000,
    notificationId: timer.id,
    shownDoneAt: null,
  };
}

/** A done timer gives up its place only when no number is free. */
function availableNumber(timers: Timer[]): number | undefined {
  const free = TIMER_NUMBERS.find((number) => timers.every((timer) => timer.number !== number));
  return free ?? timers.find((timer) => !isActive(timer))?.number;
}
