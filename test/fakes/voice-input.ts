import type {
  RecognitionMode,
  VoiceAccess,
  VoiceEvent,
  VoiceFailure,
  VoiceInput,
} from "@mitron/domain/services";

export const TRANSCRIPT_SHAPES = ["ios-17", "ios-18", "android"] as const;
export type TranscriptShape = (typeof TRANSCRIPT_SHAPES)[number];

type Script = {
  shape: TranscriptShape;
  access: VoiceAccess;
  /** What the cook answers when prompted. */
  answer: VoiceAccess;
  frenchModel: Awaited<ReturnType<VoiceInput["getFrenchModel"]>>;
  /** By mode, the failure that ends each run as it starts. */
  startFailures: Partial<Record<RecognitionMode, VoiceFailure>>;
};

export type FakeVoiceInput = VoiceInput &
  Script & {
    isListening: boolean;
    /** The mode of each run asked for. */
    runs: RecognitionMode[];
    prompts: number;
    releases: number;
    /**
     * Replays a phrase word by word, if a run is on. "ios-17" sends no final, so the phrase
     * counts only after a pause of up to 1.6 s.
     */
    say(phrase: string): void;
    /** Ends the run with an error. */
    fail(failure: VoiceFailure): void;
    emit(event: VoiceEvent): void;
  };

export function createFakeVoiceInput(script: Partial<Script> = {}): FakeVoiceInput {
  const listeners = new Set<(event: VoiceEvent) => void>();
  let saidThisRun: string[] = [];

  function transcriptOf(text: string): string {
    if (fake.shape === "ios-17") return [...saidThisRun, text].join(" ");
    return fake.shape === "ios-18" && saidThisRun.length > 0 ? ` ${text}` : text;
  }

  function end(): void {
    fake.isListening = false;
    fake.emit({ type: "end" });
  }

  const fake: FakeVoiceInput = {
    shape: "android",
    access: "granted",
    answer: "granted",
    frenchModel: "installed",
    startFailures: {},
    ...script,
    beepsAtEachRun: false,
    isListening: false,
    runs: [],
    prompts: 0,
    releases: 0,

    getAccess: async () => fake.access,
    async requestAccess() {
      if (fake.access !== "not-asked") return fake.access;
      fake.prompts += 1;
      fake.access = fake.answer;
      return fake.access;
    },
    getFrenchModel: async () => fake.frenchModel,
    async downloadFrenchModel() {
      fake.frenchModel = "installed";
    },
    start({ mode }) {
      fake.runs.push(mode);
      saidThisRun = [];
      const failure = fake.access === "granted" ? fake.startFailures[mode] : "not-allowed";
      if (failure) {
        // A phone never ends a run before `start` has returned.
        Promise.resolve().then(() => fake.fail(failure));
        return;
      }
      fake.isListening = true;
      fake.emit({ type: "start" });
    },
    abort: end,
    release() {
      fake.releases += 1;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    say(phrase) {
      if (!fake.isListening) return;
      const words = phrase.split(" ");
      const interims = words.map((_, index) => transcriptOf(words.slice(0, index + 1).join(" ")));
      const final = transcriptOf(phrase);
      saidThisRun.push(phrase);
      for (const text of interims) fake.emit({ type: "transcript", text, isFinal: false });
      if (fake.shape !== "ios-17") fake.emit({ type: "transcript", text: final, isFinal: true });
    },
    fail(failure) {
      fake.emit({ type: "error", failure });
      end();
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
  };
  return fake;
}
