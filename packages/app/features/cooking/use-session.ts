import type { Recipe, Step } from "@mitron/domain/catalogue";
import type { Batch } from "@mitron/domain/quantities";
import { useSetAtom } from "jotai";
import { useMemo, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { keepPlaceAtom, progressAtom } from "../../atoms/progress";
import type { TimerOrigin } from "../../atoms/timers";
import { type OpenRecipe, type ScaledLine, scaledLines } from "../../catalogue/scaled-lines";
import { useRecord } from "../../hooks/use-record";
import { useMessages } from "../../messages/bilingual";
import { timerMessages } from "../../messages/timers";

/** Where the cook is, and the moves that buttons, swipes and voice all share. */
export type CookingSession = {
  recipe: Recipe;
  batch: Batch;
  /** The step's index, or the number of steps once finished. */
  position: number;
  /** Null once finished. */
  step: Step | null;
  lines: ScaledLine[];
  stepLines: ScaledLine[];
  timerOrigin: TimerOrigin;
  isVideoPlaying: boolean;
  setVideoPlaying(isPlaying: boolean): void;
  /** Does not wrap: before the first step nothing happens, and past the last the recipe is finished. */
  goTo(position: number): void;
};

export function useSession(open: OpenRecipe): CookingSession {
  const { recipe } = open;
  const { id: recipeId, title, steps } = recipe;
  const { stepLabel } = useMessages(timerMessages);
  const progress = useRecord(progressAtom, recipeId);
  const keepPlace = useSetAtom(keepPlaceAtom);
  const [isVideoPlaying, setVideoPlaying] = useState(!useReducedMotion());

  const batch = progress?.batch ?? { yield: recipe.baseYield, basis: null };
  // An update may have shortened the recipe since the place was saved.
  const stepIndex = Math.min(progress?.stepIndex ?? 0, steps.length - 1);
  const position = progress?.isFinished ? steps.length : stepIndex;
  const step = steps[position] ?? null;
  const lines = scaledLines(open, batch);
  const stepLines = lines.filter((line) => step?.lineIndexes.includes(line.index));
  const timerOrigin = useMemo(
    () => ({ recipeId, stepIndex, label: stepLabel(title, stepIndex + 1) }),
    [recipeId, stepIndex, stepLabel, title],
  );

  function goTo(target: number): void {
    if (target < 0 || target > steps.length) return;
    keepPlace({ recipeId, title, batch, stepIndex: target, isFinished: target === steps.length });
  }

  return {
    recipe,
    batch,
    position,
    step,
    lines,
    stepLines,
    timerOrigin,
    isVideoPlaying,
    setVideoPlaying,
    goTo,
  };
}
