import { announce } from "@mitron/ui";
import { Image } from "expo-image";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { timerOriginAtom } from "../../atoms/timers";
import { useIsOnScreen } from "../../hooks/use-is-on-screen";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import { useServices } from "../../provider/services";
import type { CookingSession } from "./use-session";

const STEPS_FETCHED_AHEAD = 3;

export function useStayAwake(): void {
  const { system } = useServices();
  const isOnScreen = useIsOnScreen();
  useEffect(() => (isOnScreen ? system.keepAwake("cooking") : undefined), [system, isOnScreen]);
}

/** Tells the Timers panel which step a new timer belongs to. */
export function useTimerOrigin({ timerOrigin }: CookingSession): void {
  const setTimerOrigin = useSetAtom(timerOriginAtom);
  const isOnScreen = useIsOnScreen();
  useEffect(() => {
    if (!isOnScreen) return;
    setTimerOrigin(timerOrigin);
    return () => setTimerOrigin(null);
  }, [setTimerOrigin, timerOrigin, isOnScreen]);
}

export function useStepAnnouncement({ step }: CookingSession): void {
  const { finished } = useMessages(cookingMessages);
  useEffect(() => announce(step?.text ?? finished), [step, finished]);
}

export function usePicturesAhead({ recipe, position }: CookingSession): void {
  const { catalogueApi, mediaFiles } = useServices();
  useEffect(() => {
    if (!catalogueApi) return;
    for (const step of recipe.steps.slice(position + 1, position + 1 + STEPS_FETCHED_AHEAD)) {
      const [key] = step.mediaKeys;
      if (!mediaFiles.uriOf(key)) Image.prefetch(catalogueApi.mediaUrl(key));
    }
  }, [catalogueApi, mediaFiles, recipe, position]);
}
