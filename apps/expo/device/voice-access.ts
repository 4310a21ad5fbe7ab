import type { VoiceAccess, VoiceInput } from "@mitron/domain/services";
import { ExpoSpeechRecognitionModule as recogniser } from "expo-speech-recognition";
import { Platform } from "react-native";

export const FRENCH = "fr-FR";

export async function getAccess(): Promise<VoiceAccess> {
  if (!hasRecogniser()) return "unavailable";
  const { status } = await recogniser.getPermissionsAsync();
  if (status === "granted") return "granted";
  if (status === "undetermined") return "not-asked";

  // On an iPhone that status covers two permissions, and the banner must name the right one.
  const microphone = await recogniser.getMicrophonePermissionsAsync();
  return microphone.status === "denied" ? "microphone-denied" : "speech-denied";
}

export async function requestAccess(): Promise<VoiceAccess> {
  const access = await getAccess();
  // Android pauses the app for a request even when it shows no prompt.
  if (access === "granted" || access === "unavailable") return access;
  await recogniser.requestPermissionsAsync();
  return getAccess();
}

export async function getFrenchModel(): ReturnType<VoiceInput["getFrenchModel"]> {
  // An iPhone lists every supported language as installed.
  if (Platform.OS === "ios") return "unknown";
  try {
    const { locales, installedLocales } = await recogniser.getSupportedLocales({});
    if (installedLocales.includes(FRENCH)) return "installed";
    return locales.includes(FRENCH) ? "downloadable" : "unsupported";
  } catch {
    // Some Android recognisers reject the question, yet work over the network.
    return "unsupported";
  }
}

/** May resolve before the model is there: Android 13 only opens a dialog, and 14 can queue it. */
export async function downloadFrenchModel(): Promise<void> {
  await recogniser.androidTriggerOfflineModelDownload({ locale: FRENCH });
}

function hasRecogniser(): boolean {
  // An iPhone answers for its own language, not for French, so only a run can tell.
  if (Platform.OS === "ios") return true;
  return recogniser.isRecognitionAvailable() || recogniser.supportsOnDeviceRecognition();
}
