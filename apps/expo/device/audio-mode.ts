import { setAudioModeAsync } from "expo-audio";
import type { SetCategoryOptions } from "expo-speech-recognition";
import { warn } from "./warn";

/** The recogniser's own choice, "measurement" mode, would turn the alarm and replies down. */
export const LISTENING_CATEGORY: SetCategoryOptions = {
  category: "playAndRecord",
  mode: "default",
  categoryOptions: ["defaultToSpeaker", "allowBluetoothA2DP", "mixWithOthers"],
};

/** Never call this while listening: on an iPhone it takes the microphone away. */
export function enterPlaybackMode(): void {
  setAudioModeAsync({
    // Without it, an iPhone's mute switch silences the alarm and spoken replies.
    playsInSilentMode: true,
    // Android then takes no audio focus, which the alarm and the recogniser would fight over.
    interruptionMode: "mixWithOthers",
  }).catch(warn("set the audio mode"));
}
