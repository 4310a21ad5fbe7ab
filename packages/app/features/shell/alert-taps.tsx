import type { AlertKind, AlertTarget } from "@mitron/domain/services";
import { useRouter } from "expo-router";
import { useStore } from "jotai";
import { useEffect } from "react";
import { savedBatchesAtom } from "../../atoms/batches";
import { plansAtom } from "../../atoms/plans";
import { keepPlaceAtom, progressAtom } from "../../atoms/progress";
import type { AppStore } from "../../atoms/services";
import { isTimersPanelOpenAtom } from "../../atoms/timers";
import { cookingPath } from "../../navigation";
import { useServices } from "../../provider/services";
import { recordFor } from "../../storage/by-recipe";

/** Opens the step of a tapped notification, with the amounts that it was started or planned with. */
export function AlertTaps(): null {
  const { alerts } = useServices();
  const store = useStore();
  // The imported `router` is not ready in time for the tap that launches the app.
  const router = useRouter();

  useEffect(
    () =>
      alerts.onTap(({ kind, target }) => {
        store.set(isTimersPanelOpenAtom, target === null);
        if (!target) return;
        moveToStep(store, kind, target);
        router.navigate(cookingPath(target.recipeId));
      }),
    [alerts, store, router],
  );
  return null;
}

function moveToStep(store: AppStore, kind: AlertKind, { recipeId, stepIndex }: AlertTarget): void {
  const progress = recordFor(store.get(progressAtom), recipeId);
  const plan = recordFor(store.get(plansAtom), recipeId);
  // A plan's first reminder begins the bake. By its later ones, the cook may have changed the batch.
  const planned =
    stepIndex === 0 ? plan : (recordFor(store.get(savedBatchesAtom), recipeId) ?? plan);
  const source = kind === "timer" ? progress : planned;
  if (source) store.set(keepPlaceAtom, { ...source, stepIndex, isFinished: false });
}
