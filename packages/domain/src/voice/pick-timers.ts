import { isActive, isRunning, type Timer } from "../timers";
import type { TimerCommand, TimerTarget } from "./command";
import { findNamed } from "./grammar/names";

type TimerPick =
  | { status: "picked"; timers: Timer[] }
  /** Ask which of `timers`, then pick again with the target that `parseTimerAnswer` gives. */
  | { status: "ambiguous"; timers: Timer[] }
  | { status: "none" };

/** The timers that a command is about. */
export function pickTimers(command: TimerCommand, timers: Timer[]): TimerPick {
  const { type, target } = command;
  const named = target ? findTargeted(target, timers) : timers;
  if (named.length === 0) return { status: "none" };
  if (target?.by === "all") return { status: "picked", timers: named };

  const likely = named.filter(IS_LIKELY[type]);
  const candidates = likely.length > 0 ? likely : named;
  const isHarmless = type === "timeLeft" || (type === "stopTimer" && likely.length > 0);
  const isClear = candidates.length === 1 || isHarmless;
  return { status: isClear ? "picked" : "ambiguous", timers: candidates };
}

// A done timer comes first even when silent: "stop minuteur" must not cancel the oven beside it.
const IS_LIKELY: Record<TimerCommand["type"], (timer: Timer) => boolean> = {
  stopTimer: (timer) => timer.state === "done",
  addTime: (timer) => timer.state === "done",
  pauseTimer: isRunning,
  resumeTimer: (timer) => timer.state === "paused",
  timeLeft: isActive,
};

function findTargeted(target: TimerTarget, timers: Timer[]): Timer[] {
  switch (target.by) {
    case "number":
      return timers.filter((timer) => timer.number === target.number);
    case "duration":
      return timers.filter((timer) => timer.durationSec === target.seconds);
    case "name":
      return findNamed(target.name, timers, (timer) => timer.label);
    case "all":
      return timers;
  }
}
