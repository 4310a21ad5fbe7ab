import type { Speech, VoiceAccess, VoiceEvent, VoiceInput } from "@mitron/domain/services";
import { isSet } from "./conditions";

const listeners = new Set<(event: VoiceEvent) => void>();

function emit(event: VoiceEvent): void {
  for (const listener of [...listeners]) listener(event);
}

async function getAccess(): Promise<VoiceAccess> {
  return isSet("microphoneDenied") ? "microphone-denied" : "granted";
}

/** As on a phone, the app hears it only while it is listening. */
export function sayToApp(text: string): void {
  emit({ type: "transcript", text, isFinal: true });
}

export const voiceInput: VoiceInput = {
  getAccess,
  requestAccess: getAccess,
  getFrenchModel: async () => "installed",
  downloadFrenchModel: async () => {},
  beepsAtEachRun: false,
  start: () => emit({ type: "start" }),
  abort: () => emit({ type: "end" }),
  release: () => {},
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** Done at once, since nothing here can overhear it and some browsers have no voice. */
export const speech: Speech = {
  async say(text) {
    speechSynthesis.cancel();
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: "fr-FR" }));
  },
  stop: () => speechSynthesis.cancel(),
};
