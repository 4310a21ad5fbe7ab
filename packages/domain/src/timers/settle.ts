import { isRunning, type Timer } from "./timer";

const DONE_SHOWN_MS = 60_000;

/**
 * Marks expired timers done, and drops those shown done for 60 s. Call it only in the foreground,
 * since it starts those 60 s. Returns the same array when nothing is due.
 */
export function settleTimers(timers: Timer[], now: number): Timer[] {
  if (timers.every((timer) => dueAt(timer) > now)) return timers;

  return timers.flatMap((timer): Timer[] => {
    if (dueAt(timer) > now) return [timer];
    if (!isRunning(timer)) return [];
    return [{ ...timer, state: "done", remainingSec: 0, notificationId: null, shownDoneAt: now }];
  });
}

/** When `settleTimers` will next have something to do, or null if never. */
export function nextSettleAt(timers: Timer[]): number | null {
  const soonest = Math.min(...timers.map(dueAt));
  return Number.isFinite(soonest) ? soonest : null;
}

function dueAt(timer: Timer): number {
  if (timer.state === "paused") return Number.POSITIVE_INFINITY;
  return isRunning(timer) ? timer.endsAt : timer.shownDoneAt + DONE_SHOWN_MS;
}
