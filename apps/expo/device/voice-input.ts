import type { Unsubscribe, VoiceEvent, VoiceFailure, VoiceInput } from "@mitron/domain/services";
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recogniser,
} from "expo-speech-recognition";
import { Platform } from "react-native";
import { enterPlaybackMode, LISTENING_CATEGORY } from "./audio-mode";
import {
  downloadFrenchModel,
  FRENCH,
  getAccess,
  getFrenchModel,
  requestAccess,
} from "./voice-access";

const ANDROID_13 = 33;
/** `abort()` returns before the microphone has closed. */
const RELEASE_DELAY_MS = 500;

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, VoiceFailure>> = {
  "no-speech": "silence",
  "speech-timeout": "silence",
  interrupted: "interrupted",
  "not-allowed": "not-allowed",
  "service-not-allowed": "no-recogniser",
  "language-not-supported": "no-french",
};

export function createVoiceInput(): VoiceInput {
  let isWanted = false;
  let releasing: ReturnType<typeof setTimeout> | undefined;

  // Aborted just after `start()`, an iPhone can report the end and then open the microphone.
  recogniser.addListener("start", () => {
    if (!isWanted) recogniser.abort();
  });

  return {
    getAccess,
    requestAccess,
    getFrenchModel,
    downloadFrenchModel,
    subscribe,
    beepsAtEachRun: Platform.OS === "android" && Platform.Version < ANDROID_13,

    start({ mode, hints }) {
      isWanted = true;
      clearTimeout(releasing);
      recogniser.start({
        lang: FRENCH,
        requiresOnDeviceRecognition: mode === "on-device",
        // Otherwise an iPhone stops after 3 s of silence, and restarts eat into Apple's quota.
        continuous: true,
        // iOS 17 sends no final result until the run stops.
        interimResults: true,
        maxAlternatives: 1,
        // These three help with a short word said alone.
        contextualStrings: hints,
        iosTaskHint: "confirmation",
        androidIntentOptions: { EXTRA_LANGUAGE_MODEL: "web_search" },
        iosCategory: LISTENING_CATEGORY,
      });
    },

    abort() {
      isWanted = false;
      recogniser.abort();
    },

    release() {
      clearTimeout(releasing);
      releasing = setTimeout(enterPlaybackMode, RELEASE_DELAY_MS);
    },
  };
}

function subscribe(listener: (event: VoiceEvent) => void): Unsubscribe {
  const subscriptions = [
    recogniser.addListener("start", () => listener({ type: "start" })),
    recogniser.addListener("end", () => listener({ type: "end" })),
    // iOS 18 can send a final with no results.
    recogniser.addListener("result", ({ results, isFinal }) =>
      listener({ type: "transcript", text: results[0]?.transcript ?? "", isFinal }),
    ),
    // Android closes a segment this way when it has no final text for it.
    recogniser.addListener("nomatch", () =>
      listener({ type: "transcript", text: "", isFinal: true }),
    ),
    recogniser.addListener("error", ({ error }) => {
      // Every `abort()` is echoed as an error.
      if (error !== "aborted") listener({ type: "error", failure: FAILURES[error] ?? "passing" });
    }),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}
