import {
  addTime,
  type NewTimer,
  startTimer,
  type Timer,
  type TimerChange,
  type TimerRefusal,
} from "@mitron/domain/timers";
import { createId } from "@paralleldrive/cuid2";
import { atom } from "jotai";
import { COLLECTIONS } from "../storage/collections";
import { storedAtom } from "../storage/stored-atom";
import { askForAlertsAtom } from "./alert-access";

export const timersAtom = storedAtom(COLLECTIONS.timers, { keepsUnsavedChanges: true });

export const isTimersPanelOpenAtom = atom(false);

export type TimerOrigin = Pick<Timer, "label" | "recipeId" | "stepIndex">;

/** The step on screen, after which the panel names a new timer. */
export const timerOriginAtom = atom<TimerOrigin | null>(null);

export type TimerRequest = Omit<NewTimer, "id">;
type Started = { refusal: TimerRefusal | null; timer?: Timer };

export const startTimerAtom = atom(null, (get, set, request: TimerRequest): Started => {
  const id = createId();
  const refusal = set(applyChangeAtom, startTimer(get(timersAtom), { ...request, id }, Date.now()));
  // Asked afterwards, so that the timer counts from the tap.
  if (!refusal) set(askForAlertsAtom);
  return { refusal, timer: get(timersAtom).find((timer) => timer.id === id) };
});

export const addTimeAtom = atom(
  null,
  (get, set, id: string, seconds: number): TimerRefusal | null =>
    set(applyChangeAtom, addTime(get(timersAtom), id, seconds, Date.now())),
);

const applyChangeAtom = atom(null, (_get, set, change: TimerChange): TimerRefusal | null => {
  set(timersAtom, () => change.timers);
  return change.refusal;
});
