/** How the cook pointed at a timer. A command that points at none has no `target`. */
export type TimerTarget =
  | { by: "number"; number: number }
  | { by: "name"; name: string }
  | { by: "duration"; seconds: number }
  | { by: "all" };

export type TimerCommand =
  | { type: "stopTimer" | "pauseTimer" | "resumeTimer" | "timeLeft"; target?: TimerTarget }
  | { type: "addTime"; seconds: number; target?: TimerTarget };

export type Command =
  | { type: "next" | "previous" | "repeat" | "ingredients" | "tip" | "help" }
  | { type: "pauseVideo" | "playVideo" }
  /** `step` counts from 1, as the cook does. */
  | { type: "goToStep"; step: number }
  | { type: "quantity"; ingredient: string }
  /** `seconds` is as said, even out of range, so that the refusal can be explained. */
  | { type: "startTimer"; seconds: number; label?: string }
  /** No duration was said: the step's suggested one is meant. */
  | { type: "startStepTimer" }
  /** Dismisses what rings and, unlike `stopTimer`, never cancels a countdown. */
  | { type: "silence" }
  | TimerCommand;
