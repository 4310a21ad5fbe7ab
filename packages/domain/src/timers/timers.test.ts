import {
  addTime,
  cancelTimer,
  dismissTimer,
  nextSettleAt,
  pauseTimer,
  remainingSeconds,
  resumeTimer,
  ringingTimers,
  secondsSinceDone,
  settleTimers,
  startTimer,
  type Timer,
} from ".";

const SECOND = 1000;

function request(id: string, durationSec: number) {
  return { id, label: "Flan", durationSec, recipeId: "flan", stepIndex: 2, isSuggested: false };
}

/** Timers "a", "b" and "c", started at time 0. */
function started(...durations: number[]): Timer[] {
  return durations.reduce<Timer[]>(
    (timers, seconds, index) => startTimer(timers, request("abc"[index], seconds), 0).timers,
    [],
  );
}

function places(timers: Timer[]): string[] {
  return timers.map((timer) => `${timer.number}:${timer.id}`);
}

describe("starting", () => {
  test("a fourth timer is refused, paused ones included", () => {
    const timers = pauseTimer(started(60, 60, 60), "b", 0);
    expect(startTimer(timers, request("d", 60), 0)).toEqual({ timers, refusal: "maximum" });
  });

  test("with two running and one done, the new timer takes the done one's place", () => {
    const { timers } = startTimer(started(60, 10, 60), request("d", 60), 20 * SECOND);
    expect(places(timers)).toEqual(["1:a", "2:d", "3:c"]);
  });

  test("a done timer stays while another number is free", () => {
    const { timers } = startTimer(started(10), request("d", 60), 20 * SECOND);
    expect(places(timers)).toEqual(["1:a", "2:d"]);
  });

  test.each([
    [4, "too-short"],
    [Number.NaN, "too-short"],
    [5, null],
    [86_340, null],
    [86_400, "too-long"],
  ])("%d s gives the refusal %s", (seconds, refusal) => {
    expect(startTimer([], request("a", seconds), 0).refusal).toBe(refusal);
  });

  test("two taps on a step's button start one timer", () => {
    const first = startTimer([], { ...request("a", 60), isSuggested: true }, 0).timers;
    expect(
      places(startTimer(first, { ...request("b", 60), isSuggested: true }, 200).timers),
    ).toEqual(["1:a"]);
  });
});

describe("counting", () => {
  test("a timer counts from the tap, even behind a prompt", () => {
    expect(remainingSeconds(started(10)[0], 4 * SECOND)).toBe(6);
  });

  test("a clock set back never shows more than the duration", () => {
    expect(remainingSeconds(started(300)[0], -3600 * SECOND)).toBe(300);
  });

  test("30 min from 01:50 on the night the clocks go forward end at 03:20", () => {
    const now = new Date(2027, 2, 28, 1, 50).getTime();
    const [timer] = startTimer([], request("a", 1800), now).timers;
    expect(timer.endsAt).toBe(new Date(2027, 2, 28, 3, 20).getTime());
  });

  test("a timer paused at once has no alert", () => {
    expect(pauseTimer(started(10), "a", 0)).toMatchObject([{ notificationId: null }]);
  });

  test("a paused timer never ends", () => {
    const timers = settleTimers(pauseTimer(started(10), "a", 0), 3600 * SECOND);
    expect(timers).toMatchObject([{ state: "paused", remainingSec: 10 }]);
  });

  test("a resumed timer runs for what it had left", () => {
    const paused = pauseTimer(started(300), "a", 120 * SECOND);
    expect(resumeTimer(paused, "a", 1000 * SECOND)).toMatchObject([{ endsAt: 1180 * SECOND }]);
  });

  test("a timer cannot be paused once its time is up", () => {
    expect(pauseTimer(started(10), "a", 10 * SECOND)).toMatchObject([{ state: "done" }]);
  });

  test("timers keep their numbers when another is cancelled", () => {
    expect(places(cancelTimer(started(60, 60, 60), "a"))).toEqual(["2:b", "3:c"]);
  });
});

describe("ending", () => {
  test("settling gives the same array when nothing is due", () => {
    const timers = started(10);
    expect(settleTimers(timers, 9999)).toBe(timers);
  });

  test("a 10 s timer found after 5 min ended 4:50 ago", () => {
    const [timer] = settleTimers(started(10), 300 * SECOND);
    expect(timer.state === "done" && secondsSinceDone(timer, 300 * SECOND)).toBe(290);
  });

  test("a done timer stays for 60 s from when it is first shown", () => {
    const shown = settleTimers(started(10), 300 * SECOND);
    expect(settleTimers(shown, 359 * SECOND)).toHaveLength(1);
    expect(settleTimers(shown, 360 * SECOND)).toEqual([]);
  });

  test("the next change is the soonest of all timers", () => {
    expect(nextSettleAt(settleTimers(started(600, 10), 10 * SECOND))).toBe(70 * SECOND);
  });

  test("paused timers have no next change", () => {
    expect(nextSettleAt(pauseTimer(started(10), "a", 0))).toBeNull();
  });

  test("a timer that ends in the foreground rings", () => {
    const done = settleTimers(started(10), 10 * SECOND);
    expect(ringingTimers(done, 0, true)).toEqual(done);
  });

  test("dismissing removes a done timer", () => {
    expect(dismissTimer(settleTimers(started(10), 10 * SECOND), "a")).toEqual([]);
  });

  test("a timer that no notification announced rings on return from the background", () => {
    const done = settleTimers(started(10), 15 * SECOND);
    expect(ringingTimers(done, 15 * SECOND, false)).toEqual(done);
  });

  test("the sound is not replayed on return from the background", () => {
    expect(ringingTimers(settleTimers(started(10), 15 * SECOND), 15 * SECOND, true)).toEqual([]);
  });

  test("the app does not ring in the background", () => {
    expect(ringingTimers(settleTimers(started(10), 10 * SECOND), null, true)).toEqual([]);
  });

  test("dismissing leaves a running timer alone", () => {
    expect(dismissTimer(started(10), "a")).toHaveLength(1);
  });
});

describe("adding time", () => {
  test("a running timer can go past its first duration", () => {
    const [timer] = addTime(started(300), "a", 60, 10 * SECOND).timers;
    expect(remainingSeconds(timer, 10 * SECOND)).toBe(350);
  });

  test("a paused timer stays paused", () => {
    const { timers } = addTime(pauseTimer(started(300), "a", 0), "a", 60, 0);
    expect(timers).toMatchObject([{ state: "paused", remainingSec: 360 }]);
  });

  test("a done timer runs again from now", () => {
    const { timers } = addTime(started(10), "a", 60, 30 * SECOND);
    expect(timers).toMatchObject([{ state: "running", endsAt: 90 * SECOND }]);
  });

  test("going past the longest duration is refused", () => {
    const timers = started(86_340);
    expect(addTime(timers, "a", 60, 0)).toEqual({ timers, refusal: "too-long" });
  });
});
