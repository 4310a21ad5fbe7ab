import { Fault } from "../faults";

export type Span = { minSec: number; maxSec: number };

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
/** Cooks say "72 h", but "4 jours". */
const LONGEST_IN_HOURS = 3 * DAY;

const UNITS = [
  { spelling: /^(s|sec|secondes?)$/, seconds: 1 },
  { spelling: /^(mn|mins?|minutes?)$/, seconds: MINUTE },
  { spelling: /^(h|heures?)$/, seconds: HOUR },
  { spelling: /^(j|jours?)$/, seconds: DAY },
];
const TERM = /(\d+(?:[.,]\d+)?)\s*([a-z]*)\.?\s*/g;

/** The seconds in "25 min", "1,5 heure" or "1 h 30". */
export function parseDuration(text: string): number {
  const written = text.trim().toLowerCase();
  const unreadable = new Fault(`cannot read the time "${text}": use a number and s, min or h`);
  if (written === "" || written.replace(TERM, "") !== "") throw unreadable;

  let total = 0;
  let impliedUnit: number | undefined;
  for (const [, amount = "", name = ""] of written.matchAll(TERM)) {
    const unit = name ? UNITS.find(({ spelling }) => spelling.test(name))?.seconds : impliedUnit;
    if (!unit) throw unreadable;
    total += Number(amount.replace(",", ".")) * unit;
    impliedUnit = unit === HOUR || unit === MINUTE ? unit / 60 : undefined;
  }
  return Math.round(total);
}

/** One time, or a range: "2-24 h", "30 min-2 h". */
export function parseSpan(text: string): Span {
  const [, from = text, to = text] = text.match(/^(.+?)-(.+)$/) ?? [];
  const sharedUnit = /[a-z]/i.test(from) ? "" : (to.match(/[a-z]+/i)?.[0] ?? "");
  const maxSec = parseDuration(to);
  const minSec = parseDuration(from + sharedUnit);
  if (minSec === 0) throw new Fault(`the time "${text}" must be above zero`);
  if (maxSec < minSec) throw new Fault(`the time "${text}" ends before it starts`);
  return { minSec, maxSec };
}

/** "1 h 30", "2 à 24 h", "30 min à 2 h". */
export function formatSpan({ minSec, maxSec }: Span): string {
  const [from, to] = [formatDuration(minSec), formatDuration(maxSec)];
  if (from === to) return from;
  const unitOf = (duration: string) => duration.match(/^\d+ (\D+)$/)?.[1];
  const sharesUnit = unitOf(from) !== undefined && unitOf(from) === unitOf(to);
  return `${sharesUnit ? Number.parseInt(from, 10) : from} à ${to}`;
}

export function formatDuration(seconds: number): string {
  if (seconds > LONGEST_IN_HOURS && seconds % DAY === 0) return `${seconds / DAY} jours`;
  if (seconds < MINUTE) return `${seconds} s`;
  if (seconds < HOUR) {
    const rest = seconds % MINUTE;
    return `${Math.floor(seconds / MINUTE)} min${rest ? ` ${rest} s` : ""}`;
  }
  const minutes = Math.floor((seconds % HOUR) / MINUTE);
  return `${Math.floor(seconds / HOUR)} h${minutes ? ` ${String(minutes).padStart(2, "0")}` : ""}`;
}

export function wholeMinutes(seconds: number): number {
  return Math.ceil(seconds / MINUTE);
}
