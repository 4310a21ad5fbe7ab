import {
  daytimeStarts,
  daytimesAround,
  EASY_HOURS,
  type Hours,
  sleepLost,
  stayingUpUntil,
  WAKING_HOURS,
} from "./daytime";
import { intersect, latestUpTo, notBefore, type Span, shift } from "./spans";
import { MINUTE_MS, type Task, totalMs } from "./tasks";

/** Days repeat, so a start that two of them do not offer is never offered. */
const START_WINDOW_MS = 48 * 60 * MINUTE_MS;

const OFFER_STEP_MS = 15 * MINUTE_MS;

/** An offered serving time must still work once the cook has read and accepted it. */
const TIME_TO_ACCEPT_MS = 5 * MINUTE_MS;

/** `until` is the end of the task's wait. */
export type ScheduledTask = { task: Task; start: number; until: number; atNight: boolean };

type Choice = { task: Task; starts: Span[] };

/**
 * Starts every task as late as the night allows, which stretches the rests the least. The tasks
 * must fit between `now` and `serveAt` at their shortest.
 */
export function schedule(tasks: Task[], serveAt: number, now: number): ScheduledTask[] {
  const easy = scheduleWithin(EASY_HOURS, tasks, serveAt, now);
  return easy.some(({ atNight }) => atNight)
    ? scheduleWithin(WAKING_HOURS, tasks, serveAt, now)
    : easy;
}

function scheduleWithin(
  hours: Hours,
  tasks: Task[],
  serveAt: number,
  now: number,
): ScheduledTask[] {
  const earliest = Math.max(now, serveAt - totalMs(tasks, "longestMs"));
  const daytimes = stayingUpUntil(serveAt, daytimesAround(earliest, serveAt, hours));

  const started: { task: Task; start: number }[] = [];
  let latestStart = serveAt;
  for (const { task, starts } of possibleStarts(tasks, { from: now, to: serveAt }, daytimes)) {
    const start = latestUpTo(starts, latestStart);
    started.push({ task, start });
    latestStart = start + task.longestMs;
  }

  return started.map(({ task, start }, position) => ({
    task,
    start,
    until: started[position + 1]?.start ?? serveAt,
    atNight: sleepLost(daytimes, start, task.attendedMs) > 0,
  }));
}

/** The first serving time by day, from `wanted` on, that takes no night work. */
export function firstRestfulServing(tasks: Task[], wanted: number, now: number): number | null {
  const longestMs = totalMs(tasks, "longestMs");
  const from = Math.max(now + TIME_TO_ACCEPT_MS, wanted - longestMs);
  const to = Math.max(now, wanted) + START_WINDOW_MS;
  const daytimes = daytimesAround(from, to + longestMs, WAKING_HOURS);

  let moments = [{ from, to }];
  for (const task of tasks) {
    const starts = intersect(moments, daytimeStarts(daytimes, task.attendedMs));
    moments = shift(starts, task.shortestMs, task.longestMs);
  }
  const [first] = intersect(notBefore(moments, wanted), daytimes);
  return first ? Math.min(toRoundTime(first.from), first.to) : null;
}

/** The first serving time for a cook who works through the night. */
export function firstServing(tasks: Task[], now: number): number {
  return toRoundTime(now + TIME_TO_ACCEPT_MS + totalMs(tasks, "shortestMs"));
}

/** Works back from serving, keeping for each task the starts from which the rest can follow. */
function possibleStarts(tasks: Task[], available: Span, daytimes: Span[]): Choice[] {
  const choices: Choice[] = [];
  let starts = [{ from: available.to, to: available.to }];
  let earliest = available.from + totalMs(tasks, "shortestMs");
  for (const task of [...tasks].reverse()) {
    earliest -= task.shortestMs;
    const inTime = notBefore(shift(starts, -task.longestMs, -task.shortestMs), earliest);
    const byDay = intersect(inTime, daytimeStarts(daytimes, task.attendedMs));
    starts = byDay.length > 0 ? byDay : [nearestToDay(inTime, task, daytimes)];
    choices.unshift({ task, starts });
  }
  return choices;
}

function nearestToDay(starts: Span[], task: Task, daytimes: Span[]): Span {
  const cost = (start: number): number => sleepLost(daytimes, start, task.attendedMs);
  const nearest = starts
    .flatMap(({ from, to }) => [from, to])
    .reduce((best, start) => (cost(start) <= cost(best) ? start : best));
  return { from: nearest, to: nearest };
}

function toRoundTime(moment: number): number {
  return Math.ceil(moment / OFFER_STEP_MS) * OFFER_STEP_MS;
}
