import { readNumber } from "./numbers";

const UNITS = lookUpTable([
  [86_400, "jour, jours"],
  [3600, "h, heure, heures"],
  [60, "m, mn, min, mins, minute, minutes"],
  [1, "s, sec, secs, second, seconde, secondes"],
]);

const FRACTIONS = lookUpTable([
  [0.25, "quart, un quart, 1 quart, le quart, 1/4, ¼"],
  [0.5, "demi, demie, un demi, une demi, une demie, 1 demi, 1 demie, une 1/2, 1/2, ½"],
  [0.75, "trois quarts, trois quart, 3 quarts, 3 quart, 3/4, ¾"],
]);

/** Counts only before a unit: round figures, and what a recogniser writes for a number. */
const LOOSE_COUNTS = lookUpTable([
  [2, "de"],
  [3, "troyes, troie"],
  [6, "si"],
  [7, "cet, cette, set"],
  [10, "dis, dit, une dizaine"],
  [12, "une douzaine"],
  [15, "une quinzaine"],
  [20, "vin, une vingtaine"],
  [30, "une trentaine"],
  [40, "une quarantaine"],
  [50, "une cinquantaine"],
  [60, "une soixantaine"],
]);

/** Reads folded text that is one whole duration, such as "1 h 30", and gives its seconds. */
export function readDuration(text: string): number | null {
  let total = 0;
  let lastUnit: number | null = null;
  let pending: string[] = [];

  for (const word of text.replace(/\b(petite?|bon|bonne)s? /, "").split(" ")) {
    const unit = UNITS.get(word);
    if (unit === undefined) {
      pending.push(word);
      continue;
    }
    const count = readCount(pending.join(" "));
    if (count === null || (lastUnit !== null && unit >= lastUnit)) return null;
    total += count * unit;
    lastUnit = unit;
    pending = [];
  }

  if (lastUnit === null) return null;
  const rest = pending.length > 0 ? readRest(pending.join(" "), lastUnit) : 0;
  return rest === null ? null : Math.max(Math.round(total + rest), 0);
}

export function isTimeUnit(word: string): boolean {
  return UNITS.has(word);
}

export function isDurationWord(word: string): boolean {
  return isTimeUnit(word) || FRACTIONS.has(word) || readNumber(word) !== null;
}

/** What stands before a unit: "vingt cinq", "et 10", "1,5", "trois quarts d". */
function readCount(text: string): number | null {
  const count = text.replace(/^et /, "").replace(/ de?$/, "");
  if (/^\d+[.,]\d\d?$/.test(count)) return Number(count.replace(",", "."));
  return readNumber(count) ?? FRACTIONS.get(count) ?? LOOSE_COUNTS.get(count) ?? null;
}

/** The seconds that follow the last unit: "30", "et demie", "moins le quart". */
function readRest(text: string, unit: number): number | null {
  if (unit === 1) return null;
  const sign = text.startsWith("moins ") ? -1 : 1;
  const amount = text.replace(/^(et|moins) /, "");
  const fraction = FRACTIONS.get(amount);
  if (fraction) return sign * fraction * unit;

  const sixtieths = readNumber(amount);
  return sixtieths !== null && sixtieths < 60 ? (sign * sixtieths * unit) / 60 : null;
}

function lookUpTable(rows: [value: number, spellings: string][]): Map<string, number> {
  return new Map(
    rows.flatMap(([value, spellings]) =>
      spellings.split(", ").map((spelling): [string, number] => [spelling, value]),
    ),
  );
}
