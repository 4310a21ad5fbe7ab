import { z } from "zod";

export const MAX_TIMERS = 3;
export const MIN_TIMER_SECONDS = 5;
export const MAX_TIMER_SECONDS = 23 * 3600 + 59 * 60;

const baseSchema = z.object({
  id: z.string().min(1),
  /** What the cook calls it: "minuteur deux". It never changes. */
  number: z.int().min(1).max(MAX_TIMERS),
  label: z.string(),
  durationSec: z.int().min(MIN_TIMER_SECONDS).max(MAX_TIMER_SECONDS),
  /** As of the last change. `remainingSeconds` gives the live value. */
  remainingSec: z.int().nonnegative(),
  recipeId: z.string().nullable(),
  stepIndex: z.int().nonnegative().nullable(),
  /** Whether it is the step's own timer, or another that was started there. */
  isSuggested: z.boolean(),
});

/** Times are epoch milliseconds. A cancelled timer leaves the list, so that state is not stored. */
export const timerSchema = z.discriminatedUnion("state", [
  baseSchema.extend({
    state: z.literal("running"),
    endsAt: z.number(),
    notificationId: z.string(),
    shownDoneAt: z.null(),
  }),
  baseSchema.extend({
    state: z.literal("paused"),
    endsAt: z.null(),
    notificationId: z.null(),
    shownDoneAt: z.null(),
  }),
  baseSchema.extend({
    state: z.literal("done"),
    endsAt: z.number(),
    notificationId: z.null(),
    shownDoneAt: z.number(),
  }),
]);

export type Timer = z.infer<typeof timerSchema>;
type RunningTimer = Extract<Timer, { state: "running" }>;
type DoneTimer = Extract<Timer, { state: "done" }>;
export type TimerStep = Pick<Timer, "recipeId" | "stepIndex">;

export function isRunning(timer: Timer): timer is RunningTimer {
  return timer.state === "running";
}

/** Running or paused. */
export function isActive(timer: Timer): boolean {
  return timer.state !== "done";
}

export function canStartTimer(timers: Timer[]): boolean {
  return timers.filter(isActive).length < MAX_TIMERS;
}

export function findStepTimer(timers: Timer[], step: TimerStep): Timer | undefined {
  return timers
    .filter((timer) => timer.isSuggested && isActive(timer))
    .find((timer) => timer.recipeId === step.recipeId && timer.stepIndex === step.stepIndex);
}

export function remainingSeconds(timer: Timer, now: number): number {
  if (!isRunning(timer)) return timer.remainingSec;
  const seconds = Math.ceil((timer.endsAt - now) / 1000);
  // The phone's clock can be set back while a timer runs.
  return Math.min(Math.max(seconds, 0), timer.remainingSec);
}

export function secondsSinceDone(timer: DoneTimer, now: number): number {
  return Math.max(Math.floor((now - timer.endsAt) / 1000), 0);
}

/**
 * `foregroundSince` is when the app last came to the foreground, or null in the background.
 * A timer that ended before then has had its one sound, unless no notification could give it.
 */
export function ringingTimers(
  timers: Timer[],
  foregroundSince: number | null,
  canNotify: boolean,
): Timer[] {
  if (foregroundSince === null) return [];
  return timers.filter(
    (timer) =>
      timer.state === "done" && (canNotify ? timer.endsAt : timer.shownDoneAt) >= foregroundSince,
  );
}
