import type { RecognitionMode, VoiceFailure } from "../../services";
import type { RunOutcome } from "./run";

export const RESTART_DELAY_MS = 300;
const MAX_RESTART_DELAY_MS = 5000;
const MAX_FAILED_RUNS = 6;
/** A run this long was working, whatever error ended it. */
const LONG_RUN_SECONDS = 15;

/** Why the recogniser is not worth another try. */
export type Breakdown = "unavailable" | "no-french" | "failing";

/** How the next run is to be tried. */
export type Attempt = { mode: RecognitionMode; failedRuns: number; isInterrupted: boolean };

const BREAKDOWNS: Partial<Record<VoiceFailure, Breakdown>> = {
  "not-allowed": "unavailable",
  "no-recogniser": "unavailable",
  "no-french": "no-french",
};

export function firstAttempt(mode: RecognitionMode): Attempt {
  return { mode, failedRuns: 0, isInterrupted: false };
}

export function nextAttempt(attempt: Attempt, outcome: RunOutcome): Attempt | Breakdown {
  const breakdown = outcome.failure && BREAKDOWNS[outcome.failure];
  if (breakdown) return fallBack(attempt, breakdown);

  const failedRuns = attempt.failedRuns + 1;
  if (outcome.failure === "interrupted") return { ...attempt, failedRuns, isInterrupted: true };
  if (wasWorking(outcome)) return firstAttempt(attempt.mode);
  // Every start fails for as long as a call lasts, and nothing says when it is over.
  if (attempt.isInterrupted || failedRuns < MAX_FAILED_RUNS) return { ...attempt, failedRuns };
  return fallBack(attempt, "failing");
}

export function delayBefore({ failedRuns }: Attempt): number {
  return Math.min(RESTART_DELAY_MS * 2 ** Math.max(failedRuns - 1, 0), MAX_RESTART_DELAY_MS);
}

function fallBack(attempt: Attempt, breakdown: Breakdown): Attempt | Breakdown {
  return attempt.mode === "on-device" ? firstAttempt("network") : breakdown;
}

function wasWorking({ failure, seconds, heardSpeech }: RunOutcome): boolean {
  if (heardSpeech) return true;
  return failure === "passing" ? seconds >= LONG_RUN_SECONDS : seconds > 0;
}
