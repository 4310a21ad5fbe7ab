import fc from "fast-check";
import { type Unit, unitSchema } from "../catalogue";
import { formatAmount, scaleLine } from ".";

const shown = (quantity: number | null, unit: Unit, from: number, to: number) =>
  formatAmount(scaleLine({ quantity, unit, scalable: true }, from, to), "en");

test.each<[number | null, Unit, number, number, string]>([
  [250, "g", 6, 8, "333 g"],
  [600, "g", 6, 7, "700 g"],
  [1, "g", 40, 1, "0.1 g"],
  [0.5, "kg", 6, 1, "83 g"],
  [1, "kg", 6, 8, "1.33 kg"],
  [500, "ml", 6, 18, "1.5 l"],
  [3, "piece", 6, 8, "4"],
  [1, "piece", 6, 7, "1½"],
  [7, "piece", 14, 29, "14½"],
  [1, "piece", 24, 1, "½"],
  [0.5, "tsp", 8, 1, "¼ tsp"],
  [0.25, "tsp", 8, 1, "¼ tsp"],
  [1, "tbsp", 6, 10, "1¾ tbsp"],
  [1, "pinch", 6, 24, "1 pinch"],
  [null, "to_taste", 4, 12, "to taste"],
  [1, "to_taste", 4, 12, "to taste"],
  [null, "g", 4, 12, "to taste"],
])("%s %s for %i, made for %i, is %s", (quantity, unit, from, to, expected) => {
  expect(shown(quantity, unit, from, to)).toBe(expected);
});

test("a fixed line keeps its amount", () => {
  expect(scaleLine({ quantity: 10, unit: "g", scalable: false }, 6, 12).quantity).toBe(10);
});

test("scaling down leaves the catalogue's line to scale from again", () => {
  const line = { quantity: 250, unit: "g", scalable: true } as const;
  scaleLine(line, 6, 1);
  expect(scaleLine(line, 6, 6).quantity).toBe(250);
});

test("no yield shows a zero or a broken number", () => {
  const yields = fc.integer({ min: 1, max: 200 });
  const quantities = fc.double({ min: 0.01, max: 5000, noNaN: true });
  const units = fc.constantFrom(...unitSchema.options);
  const property = fc.property(quantities, units, yields, yields, (quantity, unit, from, to) => {
    expect(shown(quantity, unit, from, to)).toMatch(
      /^((0\.[1-9]|[1-9]\d*(\.\d\d?|[¼½¾])?|[¼½¾])( [a-z]+)?|to taste)$/,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
