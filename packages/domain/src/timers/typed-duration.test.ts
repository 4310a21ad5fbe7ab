import { typedSeconds } from "./typed-duration";

test.each([
  ["1", "30", "", 5400],
  ["", "90", "", 5400],
  ["1,5", "", "", 5400],
  ["", " 05 ", "10", 310],
  ["", "", "", 0],
])("%j h %j min %j s is %d s", (hours, minutes, seconds, total) => {
  expect(typedSeconds({ hours, minutes, seconds })).toBe(total);
});

test.each(["dix", "-5", "1e3", "1:30"])("%j minutes is unreadable", (minutes) => {
  expect(typedSeconds({ hours: "", minutes, seconds: "" })).toBeNull();
});
