import type { RecognitionMode, VoiceEvent, VoiceFailure, VoiceInput } from "../../services";
import { RECOGNITION_HINTS } from "../phrases";
import { createUtterances } from "./utterances";

const START_LIMIT_SECONDS = 5;
/** Apple's service ends a request after one minute, even in mid-word. */
const RENEW_AFTER_SECONDS = 50;

export type RunOutcome = { failure: VoiceFailure | null; seconds: number; heardSpeech: boolean };

type RunOptions = {
  voiceInput: VoiceInput;
  mode: RecognitionMode;
  onStart(): void;
  onUtterance(utterance: string): void;
  onEnd(outcome: RunOutcome): void;
};

/** Starts one run of the recogniser. Returns a function that aborts it and reports nothing more. */
export function startRun({
  voiceInput,
  mode,
  onStart,
  onUtterance,
  onEnd,
}: RunOptions): () => void {
  const outcome: RunOutcome = { failure: null, seconds: 0, heardSpeech: false };
  const utterances = createUtterances(onUtterance);
  const unsubscribe = voiceInput.subscribe(handle);
  const watchdog = setInterval(watch, 1000);
  let hasStarted = false;

  function handle(event: VoiceEvent): void {
    switch (event.type) {
      case "start":
        hasStarted = true;
        onStart();
        break;
      case "transcript":
        // Until `start`, a transcript or a bare `end` is a late one from the previous run.
        if (!hasStarted) break;
        outcome.heardSpeech ||= event.text !== "";
        utterances.hear(event.text, event.isFinal);
        break;
      case "error":
        outcome.failure = event.failure;
        break;
      case "end":
        if (hasStarted || outcome.failure) finish();
    }
  }

  function watch(): void {
    outcome.seconds += 1;
    // A start can fail with an error and no `end`, or with no event at all.
    const isStuck = !hasStarted && outcome.seconds >= START_LIMIT_SECONDS;
    const isOld = outcome.seconds >= RENEW_AFTER_SECONDS && !utterances.isOpen();
    if (isStuck) outcome.failure ??= "passing";
    if (!outcome.failure && !isOld) return;
    detach();
    voiceInput.abort();
    finish();
  }

  function finish(): void {
    detach();
    onEnd(outcome);
    // Last, so that a spoken reply can put off the restart that `onEnd` has planned.
    utterances.close();
  }

  function detach(): void {
    unsubscribe();
    clearInterval(watchdog);
  }

  voiceInput.start({ mode, hints: RECOGNITION_HINTS });

  return () => {
    detach();
    utterances.drop();
    voiceInput.abort();
  };
}
