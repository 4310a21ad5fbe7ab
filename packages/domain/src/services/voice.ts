import type { Unsubscribe } from "./system";

/** "speech-denied" is the iPhone's separate permission for speech recognition. */
export type VoiceAccess =
  "granted" | "not-asked" | "microphone-denied" | "speech-denied" | "unavailable";

export type RecognitionMode = "on-device" | "network";

export type VoiceFailure =
  /** Nobody spoke. */
  | "silence"
  /** Worth another try: the network, a busy recogniser. */
  | "passing"
  /** A call or another app took the microphone. */
  | "interrupted"
  | "not-allowed"
  | "no-recogniser"
  | "no-french";

export type VoiceEvent =
  | { type: "start" }
  /** As the phone sends it: growing, revised, and repeated as a final. */
  | { type: "transcript"; text: string; isFinal: boolean }
  | { type: "error"; failure: VoiceFailure }
  | { type: "end" };

/** The phone's French recogniser. A run lasts from `start()` to the `end` event. */
export interface VoiceInput {
  getAccess(): Promise<VoiceAccess>;
  requestAccess(): Promise<VoiceAccess>;
  /** "unknown" on an iPhone, which cannot say whether French works without the network. */
  getFrenchModel(): Promise<"installed" | "downloadable" | "unsupported" | "unknown">;
  downloadFrenchModel(): Promise<void>;
  /** Android 12 and older beep at each run. */
  beepsAtEachRun: boolean;
  start(options: { mode: RecognitionMode; hints: string[] }): void;
  abort(): void;
  /** Gives the audio session back to playback once listening is over for good. */
  release(): void;
  subscribe(listener: (event: VoiceEvent) => void): Unsubscribe;
}

export interface Speech {
  /** Speaks French, cutting off what was being said. Always resolves, once it is silent. */
  say(text: string): Promise<void>;
  stop(): void;
}
