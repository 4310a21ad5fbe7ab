import type { RecognitionMode, Speech, VoiceAccess, VoiceInput } from "../../services";
import {
  type Attempt,
  type Breakdown,
  delayBefore,
  firstAttempt,
  nextAttempt,
  RESTART_DELAY_MS,
} from "./recovery";
import { type RunOutcome, startRun } from "./run";

export type StopCause = Exclude<VoiceAccess, "granted"> | Breakdown;

export type ListenerStatus =
  | { state: "off" | "starting" | "speaking" }
  /** "unknown": on-device was asked of an iPhone, which may use the network without saying so. */
  | { state: "listening"; mode: RecognitionMode | "unknown" }
  | { state: "stopped"; cause: StopCause };

export type Listener = {
  /** Listens until `stop`, and is also the retry once stopped. Never prompts for a permission. */
  start(): Promise<void>;
  /** Also cuts off speech. */
  stop(): void;
  /** Speaks with the microphone closed. When off or stopped it still speaks, and stays so. */
  say(text: string): Promise<void>;
};

type ListenerOptions = {
  voiceInput: VoiceInput;
  speech: Speech;
  onUtterance(utterance: string): void;
  onStatus(status: ListenerStatus): void;
};

/** From `start` to `stop`. It has no attempt until the permissions have been read. */
type Listening = { attempt: Attempt | null; isModelKnown: boolean };

export function createListener(options: ListenerOptions): Listener {
  const { voiceInput, speech, onUtterance, onStatus } = options;
  let listening: Listening | null = null;
  let speaking: Promise<void> | null = null;
  let abortRun: (() => void) | null = null;
  let restart: ReturnType<typeof setTimeout> | undefined;

  async function start(): Promise<void> {
    if (listening) return;
    const opened: Listening = { attempt: null, isModelKnown: false };
    listening = opened;
    onStatus({ state: speaking ? "speaking" : "starting" });

    const [access, model] = await Promise.all([
      voiceInput.getAccess(),
      voiceInput.getFrenchModel(),
    ]);
    if (listening !== opened) return;
    if (access !== "granted") return endListening({ state: "stopped", cause: access });

    opened.isModelKnown = model !== "unknown";
    const mayHaveModel = model === "installed" || model === "unknown";
    opened.attempt = firstAttempt(mayHaveModel ? "on-device" : "network");
    listen();
  }

  function listen(): void {
    if (!listening?.attempt || speaking || abortRun) return;
    const current = listening;
    const attempt = listening.attempt;
    const mode = attempt.mode === "on-device" && !current.isModelKnown ? "unknown" : attempt.mode;
    abortRun = startRun({
      voiceInput,
      mode: attempt.mode,
      onUtterance,
      onStart: () => onStatus({ state: "listening", mode }),
      onEnd: (outcome) => recover(current, attempt, outcome),
    });
  }

  async function recover(current: Listening, attempt: Attempt, outcome: RunOutcome): Promise<void> {
    abortRun = null;
    onStatus({ state: "starting" });
    const next = nextAttempt(attempt, outcome);
    if (typeof next !== "string") {
      current.attempt = next;
      restart = setTimeout(listen, delayBefore(next));
      return;
    }
    // The recogniser's error does not say which permission, if any, is missing.
    const access = await voiceInput.getAccess();
    if (listening !== current) return;
    endListening({ state: "stopped", cause: access === "granted" ? next : access });
  }

  async function say(text: string): Promise<void> {
    closeMicrophone();
    if (listening) onStatus({ state: "speaking" });
    const sentence = speech.say(text);
    speaking = sentence;
    await sentence;
    if (speaking !== sentence) return;
    speaking = null;
    if (!listening) return;
    onStatus({ state: "starting" });
    // The delay lets the room's echo of the last word die away.
    restart = setTimeout(listen, RESTART_DELAY_MS);
  }

  function stop(): void {
    speaking = null;
    speech.stop();
    endListening({ state: "off" });
  }

  function endListening(status: ListenerStatus): void {
    closeMicrophone();
    if (listening?.attempt) voiceInput.release();
    listening = null;
    onStatus(status);
  }

  function closeMicrophone(): void {
    clearTimeout(restart);
    abortRun?.();
    abortRun = null;
  }

  return { start, stop, say };
}
