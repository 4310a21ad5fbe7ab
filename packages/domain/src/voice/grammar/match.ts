import { canStartWith, type Part, type Pattern, patternOf } from "./pattern";
import type { Slot, SlotValues } from "./slots";
import type { Word } from "./words";

/** One way to read the start of an utterance: the values found, and the words left. */
export type Reading = { slots: SlotValues; rest: Word[] };

/** Every way in which the phrase can follow one of `readings`, the preferred one first. */
export function readPhrase(phrase: string, readings: Reading[]): Reading[] {
  const pattern = patternOf(phrase);
  return readings.flatMap((reading) => readPattern(pattern, reading));
}

function readPattern(pattern: Pattern, reading: Reading): Reading[] {
  const nextStem = reading.rest[0]?.stem ?? "";
  return pattern
    .filter((sequence) => canStartWith(sequence, nextStem))
    .flatMap(({ parts }) => readParts(parts, reading));
}

function readParts(parts: Part[], start: Reading): Reading[] {
  let readings = [start];
  for (const part of parts) {
    readings = readings.flatMap((reading) => readPart(part, reading));
    if (readings.length === 0) break;
  }
  return readings;
}

function readPart(part: Part, reading: Reading): Reading[] {
  if (part.kind === "choice") return readPattern(part.pattern, reading);
  if (part.kind === "slot") return readSlot(part.slot, reading);
  const { slots, rest } = reading;
  return rest[0]?.stem === part.stem ? [{ slots, rest: rest.slice(1) }] : [];
}

function readSlot({ maxWords, read }: Slot, { slots, rest }: Reading): Reading[] {
  const readings: Reading[] = [];
  for (let length = 1; length <= Math.min(rest.length, maxWords); length += 1) {
    const values = read(rest.slice(0, length));
    if (values) readings.push({ slots: { ...slots, ...values }, rest: rest.slice(length) });
  }
  return readings;
}
