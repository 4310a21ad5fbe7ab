import type { AlertTap } from "@mitron/domain/services";
import { useStore } from "jotai";
import { useEffect } from "react";
import { plansAtom } from "../../atoms/plans";
import { keepPlaceAtom, progressAtom } from "../../atoms/progress";
import type { AppStore } from "../../atoms/services";
import { isTimersPanelOpenAtom } from "../../atoms/timers";
import { openCooking } from "../../navigation";
import { useServices } from "../../provider/services";
import { recordFor } from "../../storage/by-recipe";

/** Opens the step of a tapped notification, with the amounts that it was started or planned with. */
export function AlertTaps(): null {
  const { alerts } = useServices();
  const store = useStore();
  useEffect(() => alerts.onTap((tap) => follow(tap, store)), [alerts, store]);
  return null;
}

function follow({ kind, target }: AlertTap, store: AppStore): void {
  store.set(isTimersPanelOpenAtom, target === null);
  if (!target) return;

  const progress = recordFor(store.get(progressAtom), target.recipeId);
  const isUnderWay = progress?.isFinished === false;
  const source =
    kind === "timer" || isUnderWay ? progress : recordFor(store.get(plansAtom), target.recipeId);
  if (source) store.set(keepPlaceAtom, { ...source, stepIndex: target.stepIndex });
  openCooking(target.recipeId);
}
