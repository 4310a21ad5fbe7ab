import type { System } from "@mitron/domain/services";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { AppState, Linking } from "react-native";
import { warn } from "./warn";

export function createSystem(): System {
  let holds = 0;

  return {
    language: getLocales()[0].languageCode === "en" ? "en" : "fr",

    isForeground: () => isOnScreen(AppState.currentState),

    onForegroundChange(listener) {
      let wasOnScreen = isOnScreen(AppState.currentState);
      const subscription = AppState.addEventListener("change", (state) => {
        if (isOnScreen(state) === wasOnScreen) return;
        wasOnScreen = !wasOnScreen;
        listener(wasOnScreen);
      });
      return () => subscription.remove();
    },

    keepAwake(reason) {
      // Tags are not counted, so two screens that shared one would release each other's hold.
      holds += 1;
      const tag = `${reason}-${holds}`;
      // Both calls reject on Android when the activity is gone.
      activateKeepAwakeAsync(tag).catch(warn("keep the screen on"));
      return () => {
        deactivateKeepAwake(tag).catch(warn("let the screen sleep"));
      };
    },

    openSettings() {
      Linking.openSettings().catch(warn("open Settings"));
    },
  };
}

// An iPhone is "inactive" under a prompt or Control Centre, where the app must still ring.
function isOnScreen(state: string | null | undefined): boolean {
  return state !== "background";
}
