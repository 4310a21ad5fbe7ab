import fc from "fast-check";
import { aRecipe } from "../../../../test/support/builders";
import { batchForTypedMould, batchSchema } from ".";

const cake = aRecipe({ mould: { shape: "round", diameterCm: 20 } });

test.each([
  ["24", 24],
  [" 24 cm ", 24],
  ["24CM", 24],
  ["Ø 24", 24],
  ["240 mm", 24],
  ["22,5", 22.5],
  ["22.5 centimètres", 22.5],
])("%j is a ring of %d cm", (typed, diameterCm) => {
  expect(batchForTypedMould(cake, "round", typed, "")).toMatchObject({
    batch: { basis: { mould: { diameterCm } } },
  });
});

test.each([
  ["", "unreadable"],
  ["0", "unreadable"],
  ["-24", "unreadable"],
  ["30 x 20", "unreadable"],
  ["9 pouces", "wrongUnit"],
])("%j is refused as %s", (typed, reason) => {
  expect(batchForTypedMould(cake, "round", typed, "")).toEqual({ ok: false, reason });
});

test("a rectangle needs its width", () => {
  expect(batchForTypedMould(cake, "rectangle", "30", "")).toMatchObject({ reason: "unreadable" });
});

test("whatever is typed gives a refusal or a batch that can be stored", () => {
  const typed = fc.oneof(
    fc.string({ unit: fc.constantFrom(..."0123456789 ,./½-øcm") }),
    fc.double().map(String),
    fc.string({ unit: "binary" }),
  );
  const shapes = fc.constantFrom("round", "square", "rectangle");
  const property = fc.property(shapes, typed, typed, (shape, size, width) => {
    const result = batchForTypedMould(cake, shape, size, width);
    expect(!result.ok || batchSchema.safeParse(result.batch).success).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
