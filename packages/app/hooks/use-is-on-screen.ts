import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { isForegroundAtom } from "../atoms/foreground";

/** False while another screen covers this one, or the app is in the background. */
export function useIsOnScreen(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useAtomValue(isForegroundAtom);
  return isFocused && isForeground;
}
