import { pauseTimer, settleTimers, startTimer, type Timer } from "../timers";
import type { TimerCommand, TimerTarget } from "./command";
import { pickTimers } from "./pick-timers";

function withTimer(timers: Timer[], label: string, durationSec: number): Timer[] {
  const request = { id: label, label, durationSec, recipeId: null, stepIndex: null };
  return startTimer(timers, { ...request, isSuggested: false }, 0).timers;
}

function pick(command: TimerCommand, timers: Timer[]) {
  const result = pickTimers(command, timers);
  return result.status === "picked" ? result.timers.map((timer) => timer.label) : result.status;
}

const oven = withTimer([], "Four", 600);
const both = withTimer(oven, "Crème pâtissière", 60);

test("stop means the timer that rings, not the one still running", () => {
  expect(pick({ type: "stopTimer" }, settleTimers(both, 60_000))).toEqual(["Crème pâtissière"]);
});

test("stop means the only timer", () => {
  expect(pick({ type: "stopTimer" }, oven)).toEqual(["Four"]);
});

test("stop asks which of two running timers", () => {
  expect(pickTimers({ type: "stopTimer" }, both)).toEqual({ status: "ambiguous", timers: both });
});

test.each<[TimerTarget, string[]]>([
  [{ by: "number", number: 2 }, ["Crème pâtissière"]],
  [{ by: "name", name: "creme" }, ["Crème pâtissière"]],
  [{ by: "duration", seconds: 600 }, ["Four"]],
  [{ by: "all" }, ["Four", "Crème pâtissière"]],
])("the target %j picks %j", (target, labels) => {
  expect(pick({ type: "stopTimer", target }, both)).toEqual(labels);
});

test("a name that fits no timer does not fall back on the only one", () => {
  expect(pick({ type: "stopTimer", target: { by: "name", name: "brioche" } }, oven)).toBe("none");
});

test("pause means the one timer that runs", () => {
  expect(pick({ type: "pauseTimer" }, pauseTimer(both, "Four", 0))).toEqual(["Crème pâtissière"]);
});

test("resume means the one timer that is paused", () => {
  expect(pick({ type: "resumeTimer" }, pauseTimer(both, "Four", 0))).toEqual(["Four"]);
});

test("the time left is given for every timer, without a question", () => {
  expect(pick({ type: "timeLeft" }, both)).toEqual(["Four", "Crème pâtissière"]);
});
