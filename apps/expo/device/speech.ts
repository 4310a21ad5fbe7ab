import type { Speech } from "@mitron/domain/services";
import * as Synthesiser from "expo-speech";
import { Platform } from "react-native";
import { warn } from "./warn";

// Android takes a bare language code, and given "fr-FR" speaks in the phone's own language.
const LANGUAGE = Platform.OS === "android" ? "fr" : "fr-FR";

// About twice what a voice needs at its normal rate.
const LIMIT_BASE_MS = 4000;
const LIMIT_PER_CHARACTER_MS = 150;

export function createSpeech(): Speech {
  let finishCurrent: (() => void) | undefined;

  function stop(): void {
    Synthesiser.stop().catch(warn("stop speaking"));
    finishCurrent?.();
  }

  function say(text: string): Promise<void> {
    // Utterances would otherwise queue.
    stop();
    return new Promise((resolve) => {
      // A native call that fails triggers no callback, and listening waits on this promise.
      const watchdog = setTimeout(stop, LIMIT_BASE_MS + text.length * LIMIT_PER_CHARACTER_MS);
      const finish = (): void => {
        clearTimeout(watchdog);
        resolve();
      };
      finishCurrent = finish;
      Synthesiser.speak(text, {
        language: LANGUAGE,
        onDone: finish,
        onStopped: finish,
        onError: finish,
      });
    });
  }

  return { say, stop };
}
