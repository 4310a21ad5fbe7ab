import { aRecipe } from "../../../../test/support/builders";
import type { Mould } from "../catalogue";
import { batchForMould, suggestMould } from ".";

const ring = (diameterCm: number): Mould => ({ shape: "round", diameterCm });
const frame = (lengthCm: number, widthCm: number): Mould => ({
  shape: "rectangle",
  lengthCm,
  widthCm,
});
const cake = aRecipe({ baseYield: 6, mould: ring(20) });

describe("a 20 cm recipe in another mould", () => {
  test.each<[number, Mould]>([
    [1.44, ring(24)],
    [0.25, ring(10)],
    [1.27, { shape: "square", sideCm: 20 }],
    [1.91, frame(30, 20)],
  ])("is %d times as much in %j", (times, mould) => {
    expect(batchForMould(cake, mould)).toEqual({
      ok: true,
      batch: { yield: expect.closeTo(6 * times, 1), basis: { kind: "mould", mould } },
    });
  });

  test.each([9.9, 64])("is refused in a %d cm ring, with the rings that would do", (diameter) => {
    expect(batchForMould(cake, ring(diameter))).toEqual({
      ok: false,
      reason: "outOfRange",
      min: ring(10),
      max: ring(63),
    });
  });
});

test("a recipe with no mould cannot be scaled to one", () => {
  expect(batchForMould(aRecipe(), ring(24))).toEqual({ ok: false, reason: "noMould" });
});

describe("the suggested mould", () => {
  test.each([
    [4, 16],
    [6, 20],
    [8, 24],
    [12, 28],
  ])("for %i guests is a %i cm ring", (guests, diameter) => {
    expect(suggestMould(cake, guests)).toEqual(ring(diameter));
  });

  test("keeps a frame's proportions", () => {
    expect(suggestMould(aRecipe({ mould: frame(30, 20) }), 24)).toEqual(frame(60, 40));
  });

  test("is none for a second cake", () => {
    expect(suggestMould({ ...cake, baseYield: 1, yieldUnit: "cakes" }, 2)).toBeNull();
  });

  test("is none for a recipe without one", () => {
    expect(suggestMould(aRecipe(), 8)).toBeNull();
  });
});
