import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { readAlertAccessAtom } from "../atoms/alert-access";
import { isForegroundAtom } from "../atoms/foreground";
import { useServices } from "./services";

/** Follows the app in and out of the foreground. Permissions may have changed while it was away. */
export function useForegroundTracking(): void {
  const { system } = useServices();
  const setForeground = useSetAtom(isForegroundAtom);
  const readAlertAccess = useSetAtom(readAlertAccessAtom);

  useEffect(() => {
    function follow(isForeground: boolean): void {
      setForeground(isForeground);
      if (isForeground) readAlertAccess();
    }
    follow(system.isForeground());
    return system.onForegroundChange(follow);
  }, [system, setForeground, readAlertAccess]);
}
