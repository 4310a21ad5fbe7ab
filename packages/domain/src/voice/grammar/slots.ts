import type { TimerTarget } from "../command";
import { readDuration } from "./durations";
import { readName } from "./names";
import { readNumber, readOrdinal } from "./numbers";
import { foldedText, type Word } from "./words";

/** The values that a phrase can carry. */
export type SlotValues = {
  seconds?: number;
  label?: string;
  step?: number;
  ingredient?: string;
  target?: TimerTarget;
};

type Reader<Value> = { maxWords: number; read(words: Word[]): Value | null };
export type Slot = Reader<SlotValues>;

const EVERY_ONE = /^(tous|tout|toutes|((tous|tout|toutes) )?(les|mes)( deux| trois| 2| 3)?)$/;

// The longest is "vingt et une heures vingt et une minutes et vingt et une secondes".
const duration: Reader<number> = { maxWords: 13, read: (words) => readDuration(foldedText(words)) };
const cardinal: Reader<number> = { maxWords: 6, read: (words) => readNumber(foldedText(words)) };
const ordinal: Reader<number> = { maxWords: 3, read: (words) => readOrdinal(foldedText(words)) };
const name: Reader<string> = { maxWords: 5, read: readName };
const everyOne: Reader<true> = {
  maxWords: 3,
  read: (words) => EVERY_ONE.test(foldedText(words)) || null,
};

/** What each `{slot}` of a phrase accepts, and where its value goes. */
export const SLOTS: Record<string, Slot> = {
  duration: slot(duration, (seconds) => ({ seconds })),
  minutes: slot(cardinal, (minutes) => ({ seconds: minutes * 60 })),
  label: slot(name, (label) => ({ label })),
  ingredient: slot(name, (ingredient) => ({ ingredient })),
  step: slot(cardinal, (step) => ({ step })),
  nthStep: slot(ordinal, (step) => ({ step })),
  timerNumber: slot(cardinal, (number) => ({ target: { by: "number", number } })),
  nthTimer: slot(ordinal, (number) => ({ target: { by: "number", number } })),
  timerName: slot(name, (name) => ({ target: { by: "name", name } })),
  timerDuration: slot(duration, (seconds) => ({ target: { by: "duration", seconds } })),
  all: slot(everyOne, () => ({ target: { by: "all" } })),
};

function slot<Value>(reader: Reader<Value>, place: (value: Value) => SlotValues): Slot {
  return {
    maxWords: reader.maxWords,
    read(words) {
      const value = reader.read(words);
      return value === null ? null : place(value);
    },
  };
}
