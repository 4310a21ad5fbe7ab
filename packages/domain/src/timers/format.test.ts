import { formatCountdown, formatElapsed, spokenDuration } from "./format";

test.each([
  [0, "00:00"],
  [59.2, "01:00"],
  [1500, "25:00"],
  [3599, "59:59"],
  [5400, "1:30:00"],
  [86_340, "23:59:00"],
])("%d s count down as %s", (seconds, text) => {
  expect(formatCountdown(seconds)).toBe(text);
});

test("elapsed time has no leading zero", () => {
  expect(formatElapsed(290)).toBe("4:50");
});

test.each([
  [0, "0 seconde"],
  [60, "une minute"],
  [1260, "vingt et une minutes"],
  [5400, "une heure et 30 minutes"],
  [7325, "2 heures, 2 minutes et 5 secondes"],
])("%i s are spoken as “%s”", (seconds, text) => {
  expect(spokenDuration(seconds)).toBe(text);
});
