import fc from "fast-check";
import {
  addTime,
  cancelTimer,
  dismissTimer,
  isRunning,
  pauseTimer,
  remainingSeconds,
  resumeTimer,
  settleTimers,
  startTimer,
  type Timer,
  timerSchema,
} from ".";

type Input = { timers: Timer[]; id: string; seconds: number; now: number };

const ACTIONS: Record<string, (input: Input) => Timer[]> = {
  start: ({ timers, seconds, now }) => {
    const step = { recipeId: null, stepIndex: null, isSuggested: false };
    return startTimer(timers, { id: `${now}`, label: "", durationSec: seconds, ...step }, now)
      .timers;
  },
  pause: ({ timers, id, now }) => pauseTimer(timers, id, now),
  resume: ({ timers, id, now }) => resumeTimer(timers, id, now),
  cancel: ({ timers, id }) => cancelTimer(timers, id),
  dismiss: ({ timers, id }) => dismissTimer(timers, id),
  add: ({ timers, id, seconds, now }) => addTime(timers, id, seconds, now).timers,
  restart: ({ timers, now }) =>
    settleTimers(timerSchema.array().parse(JSON.parse(JSON.stringify(timers))), now),
};

const histories = fc.array(
  fc.record({
    action: fc.constantFrom("start", "start", ...Object.keys(ACTIONS)),
    index: fc.nat(2),
    seconds: fc.nat(300),
    waitMs: fc.integer({ min: 1, max: 40_000 }),
  }),
  { minLength: 20, maxLength: 60 },
);

function checkAfterEveryAction(holds: (timers: Timer[], now: number) => boolean): void {
  const property = fc.property(histories, (history) => {
    let timers: Timer[] = [];
    let now = 0;
    return history.every(({ action, index, seconds, waitMs }) => {
      now += waitMs;
      timers = ACTIONS[action]({ timers, id: timers[index]?.id ?? "gone", seconds, now });
      return holds(timers, now);
    });
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
}

test("there are never more than three timers, each with its own number", () => {
  checkAfterEveryAction((timers) => /^1?2?3?$/.test(timers.map(({ number }) => number).join("")));
});

test("each running timer has one alert, under its own id, and no other timer has any", () => {
  checkAfterEveryAction((timers) =>
    timers.every((timer) => timer.notificationId === (isRunning(timer) ? timer.id : null)),
  );
});

test("remaining time never exceeds the duration", () => {
  checkAfterEveryAction((timers, now) =>
    timers.every((timer) => remainingSeconds(timer, now) <= timer.durationSec),
  );
});
