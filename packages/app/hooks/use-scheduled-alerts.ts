import type { Alert, AlertKind } from "@mitron/domain/services";
import { useStore } from "jotai";
import { useEffect } from "react";
import { alertAccessAtom } from "../atoms/alert-access";
import { useServices } from "../provider/services";

/** Keeps `wanted` as the phone's only pending notifications of their kind. */
export function useScheduledAlerts(kind: AlertKind, wanted: Alert[]): void {
  const { alerts } = useServices();
  const store = useStore();

  useEffect(() => {
    const schedule = (): Promise<void> => alerts.replacePending(kind, wanted);
    schedule();
    // A permission granted in the phone's Settings does nothing for alerts scheduled before it.
    return store.sub(alertAccessAtom, schedule);
  }, [alerts, store, kind, wanted]);
}
