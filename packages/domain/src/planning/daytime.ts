import type { Span } from "./spans";

export type Hours = { first: number; last: number };

export const WAKING_HOURS: Hours = { first: 6, last: 22 };

/** Nobody is got up at six for what could as well be done the evening before. */
export const EASY_HOURS: Hours = { first: 8, last: 21 };

/**
 * These hours of each day from the eve of `from` to the morrow of `to`. They are read off the
 * local calendar, since a night lasts an hour more or less when the clocks change.
 */
export function daytimesAround(from: number, to: number, hours: Hours): Span[] {
  const first = new Date(from);
  const momentAt = (day: number, hour: number): number =>
    new Date(first.getFullYear(), first.getMonth(), first.getDate() + day, hour).getTime();

  const daytimes: Span[] = [];
  for (let day = -1; momentAt(day - 1, 0) <= to; day += 1) {
    daytimes.push({ from: momentAt(day, hours.first), to: momentAt(day, hours.last) });
  }
  return daytimes;
}

/** Whoever serves a dessert late in the evening is up until then anyway. */
export function stayingUpUntil(serveAt: number, daytimes: Span[]): Span[] {
  const midnight = new Date(serveAt).setHours(0, 0, 0, 0);
  return daytimes.map(({ from, to }) => ({
    from,
    to: from > midnight ? Math.max(to, serveAt) : to,
  }));
}

/** When something that lasts `durationMs` can start and be over by nightfall. */
export function daytimeStarts(daytimes: Span[], durationMs: number): Span[] {
  return daytimes
    .map(({ from, to }) => ({ from, to: to - durationMs }))
    .filter(({ from, to }) => from <= to);
}

/** How much earlier the cook must get up, or later go to bed, to be there. Zero by day. */
export function sleepLost(daytimes: Span[], start: number, durationMs: number): number {
  const end = start + durationMs;
  return Math.min(
    ...daytimes.map(({ from, to }) => Math.max(0, from - start) + Math.max(0, end - to)),
  );
}
