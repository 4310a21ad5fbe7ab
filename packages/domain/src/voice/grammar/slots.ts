import type { TimerTarget } from "../command";
import { readDuration } from "./durations";
import { readName } from "./names";
import { readNumber, readOrdinal } from "./numbers";
import { foldedText, type Word } from "./words";

/** The values that a phrase can carry. */
export type Slots = {
  seconds?: number;
  label?: string;
  step?: number;
  ingredient?: string;
  target?: TimerTarget;
};

type Reader<Value> = (words: Word[]) => Value | null;

const duration: Reader<number> = (words) => readDuration(foldedText(words));
const cardinal: Reader<number> = (words) => readNumber(foldedText(words));
const ordinal: Reader<number> = (words) => readOrdinal(foldedText(words));

/** What each `{slot}` of a phrase accepts, and where its value goes. */
export const SLOTS: Record<string, Reader<Slots>> = {
  duration: slot(duration, (seconds) => ({ seconds })),
  minutes: slot(cardinal, (minutes) => ({ seconds: minutes * 60 })),
  label: slot(readName, (label) => ({ label })),
  ingredient: slot(readName, (ingredient) => ({ ingredient })),
  step: slot(cardinal, (step) => ({ step })),
  nthStep: slot(ordinal, (step) => ({ step })),
  timerNumber: slot(cardinal, (number) => ({ target: { by: "number", number } })),
  nthTimer: slot(ordinal, (number) => ({ target: { by: "number", number } })),
  timerName: slot(readName, (name) => ({ target: { by: "name", name } })),
  timerDuration: slot(duration, (seconds) => ({ target: { by: "duration", seconds } })),
  all: (words) =>
    /^(tous|tout|toutes|((tous|tout|toutes) )?(les|mes)( deux| trois| 2| 3)?)$/.test(
      foldedText(words),
    )
      ? { target: { by: "all" } }
      : null,
};

function slot<Value>(read: Reader<Value>, place: (value: Value) => Slots): Reader<Slots> {
  return (words) => {
    const value = read(words);
    return value === null ? null : place(value);
  };
}
