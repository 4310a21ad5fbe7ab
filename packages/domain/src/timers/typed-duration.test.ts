import fc from "fast-check";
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

test("whatever is typed is unreadable or a whole number of seconds", () => {
  const field = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.string({ unit: fc.constantFrom(..."0123456789 ,.-"), maxLength: 3 }),
    },
    fc.string({ unit: "binary" }),
  );
  const fields = fc.record({ hours: field, minutes: field, seconds: field });
  const property = fc.property(fields, (typed) => {
    expect(String(typedSeconds(typed))).toMatch(/^(null|\d+)$/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
