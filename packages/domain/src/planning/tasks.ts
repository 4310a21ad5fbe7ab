import type { Recipe, Step } from "../catalogue";

const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

type Wait = Step["waits"][number];

/** Steps of one preparation that are done in one go, then the wait that ends them, if any. */
export type Task = {
  title: string;
  preparationIndex: number;
  stepIndex: number;
  waitKind: Wait["kind"] | null;
  workMs: number;
  /** The work and its baking: nobody goes to bed with the oven on. */
  attendedMs: number;
  /** From its start to the next task's, with its rest at the shortest and at the longest. */
  shortestMs: number;
  longestMs: number;
};

type Work = { firstStep: Step; minutes: number; wait: Wait | null };

export function tasksOf(recipe: Recipe): Task[] {
  const minutesByStep = spreadHandsOnMinutes(recipe);
  const works: Work[] = [];
  for (const step of recipe.steps) {
    const minutes = minutesByStep.get(step) ?? 0;
    const [wait = null, ...laterWaits] = step.waits;
    const current = works.at(-1);
    if (current?.wait === null && current.firstStep.preparationIndex === step.preparationIndex) {
      current.minutes += minutes;
      current.wait = wait;
    } else {
      works.push({ firstStep: step, minutes, wait });
    }
    // Between two waits the cook has to be there, if only to put the dough in the fridge.
    for (const later of laterWaits) works.push({ firstStep: step, minutes: 0, wait: later });
  }
  return works.map((work) => toTask(work, recipe));
}

export function totalMs(tasks: Task[], length: "shortestMs" | "longestMs"): number {
  return tasks.reduce((total, task) => total + task[length], 0);
}

/** Whole minutes that add up to each preparation's hands-on time. */
function spreadHandsOnMinutes({ preparations, steps }: Recipe): Map<Step, number> {
  const minutesByStep = new Map<Step, number>();
  preparations.forEach(({ handsOnMinutes }, preparationIndex) => {
    const ownSteps = steps.filter((step) => step.preparationIndex === preparationIndex);
    const share = Math.floor(handsOnMinutes / ownSteps.length);
    const leftOver = handsOnMinutes % ownSteps.length;
    ownSteps.forEach((step, position) => {
      minutesByStep.set(step, position < leftOver ? share + 1 : share);
    });
  });
  return minutesByStep;
}

function toTask({ firstStep, minutes, wait }: Work, recipe: Recipe): Task {
  const { index, preparationIndex } = firstStep;
  const workMs = minutes * MINUTE_MS;
  const shortestMs = workMs + (wait?.minSec ?? 0) * SECOND_MS;
  const isRest = wait?.kind === "rest";
  return {
    title: recipe.preparations[preparationIndex]?.title ?? recipe.title,
    preparationIndex,
    stepIndex: index,
    waitKind: wait?.kind ?? null,
    workMs,
    attendedMs: isRest ? workMs : shortestMs,
    shortestMs,
    longestMs: isRest ? workMs + wait.maxSec * SECOND_MS : shortestMs,
  };
}
