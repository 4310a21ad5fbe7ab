import { matchesEtag, parseRange } from "./conditions";

test.each([
  ["bytes=0-0", { start: 0, end: 0 }],
  ["bytes=99-", { start: 99, end: 99 }],
  ["bytes=90-500", { start: 90, end: 99 }],
  ["bytes=-10", { start: 90, end: 99 }],
  ["bytes=-500", { start: 0, end: 99 }],
  ["bytes=100-", "unsatisfiable"],
  ["bytes=-0", "unsatisfiable"],
  ["bytes=5-2", null],
  ["bytes=0-1,5-6", null],
  ["bytes=-", null],
  [undefined, null],
])("%s of 100 bytes is %j", (header, range) => {
  expect(parseRange(header, 100)).toEqual(range);
});

test.each([
  ['"a"', true],
  ['W/"a"', true],
  ['"b", "a"', true],
  ["*", true],
  ['"b"', false],
  [undefined, false],
])('If-None-Match: %s names "a": %s', (header, matches) => {
  expect(matchesEtag(header, '"a"')).toBe(matches);
});
