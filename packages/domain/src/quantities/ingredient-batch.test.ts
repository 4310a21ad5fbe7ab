import fc from "fast-check";
import {
  aLine,
  aRecipe,
  butter,
  egg,
  flour,
  milk,
  rum,
  salt,
  sugar,
  white,
} from "../../../../test/support/builders";
import type { Ingredient } from "../catalogue";
import { batchForIngredient, batchSchema, formatAmount, ingredientTotal, scaleLine } from ".";

const recipe = aRecipe({
  ingredientLines: [
    aLine(white, 55),
    aLine(white, 55),
    aLine(flour, 250),
    aLine(milk, 500, "ml"),
    aLine(egg, 3, "piece"),
    aLine(butter, 100),
    aLine(butter, 10, "g", { scalable: false }),
    aLine(sugar, 100),
    aLine(sugar, 1, "tsp"),
    aLine(rum, 1, "tbsp"),
    aLine(salt, 1, "pinch"),
  ],
});

function linesWhenHaving(typed: string, ingredient: Ingredient) {
  const result = batchForIngredient(recipe, ingredient, typed);
  if (!result.ok) return result.reason;
  return recipe.ingredientLines
    .filter((line) => line.ingredientId === ingredient.id)
    .map((line) => formatAmount(scaleLine(line, recipe.baseYield, result.batch.yield), "en"))
    .join(" + ");
}

test("what the cook has is shared between the ingredient's lines", () => {
  expect(linesWhenHaving("132 g", white)).toBe("66 g + 66 g");
});

test("a fixed amount comes out of what the cook has", () => {
  expect(linesWhenHaving("210", butter)).toBe("200 g + 10 g");
});

test("a spoonful is not counted against a weight", () => {
  expect(linesWhenHaving("200", sugar)).toBe("200 g + 2 tsp");
});

test("the batch remembers what the cook has", () => {
  expect(batchForIngredient(recipe, milk, "25 cl")).toEqual({
    ok: true,
    batch: { yield: 3, basis: { kind: "ingredient", ingredient: milk, quantity: 250, unit: "ml" } },
  });
});

test.each<[string, string, Ingredient]>([
  ["132", "66 g + 66 g", white],
  ["132g", "66 g + 66 g", white],
  [" 132 Gr. ", "66 g + 66 g", white],
  ["132 grammes de blancs d’œufs", "66 g + 66 g", white],
  ["4 blancs", "60 g + 60 g", white],
  ["0,25 kg", "250 g", flour],
  [".5kg", "500 g", flour],
  ["1,250 kg", "1.25 kg", flour],
  ["1kg200", "1.2 kg", flour],
  ["environ 130 g", "130 g", flour],
  ["1 000 g", "1 kg", flour],
  ["1\u202f000\u00a0g", "1 kg", flour],
  ["62,5", "63 g", flour],
  ["2500", "2.5 kg", flour],
  ["25 cl", "250 ml", milk],
  ["1/2 L de lait", "500 ml", milk],
  ["1½", "1½", egg],
  ["1 1/2 oeuf", "1½", egg],
  ["200 g", "4", egg],
  ["2 c. à soupe", "2 tbsp", rum],
  ["3 cl", "2 tbsp", rum],
])("typing %j gives %s", (typed, expected, ingredient) => {
  expect(linesWhenHaving(typed, ingredient)).toBe(expected);
});

test.each<[string, string, Ingredient]>([
  ["", "unreadable", flour],
  ["beaucoup", "unreadable", flour],
  ["-200", "unreadable", flour],
  ["200-300", "unreadable", flour],
  ["20 0", "unreadable", flour],
  ["1,2,3", "unreadable", flour],
  ["1e3", "unreadable", flour],
  ["1/0", "unreadable", flour],
  ["150 %", "unreadable", flour],
  ["1,000 g", "ambiguous", flour],
  ["1.250", "ambiguous", flour],
  ["25 cl", "wrongUnit", flour],
  ["2 tasses", "wrongUnit", flour],
  ["4 jaunes", "wrongUnit", white],
  ["0", "outOfRange", flour],
  ["2501", "outOfRange", flour],
])("typing %j is refused as %s", (typed, reason, ingredient) => {
  expect(linesWhenHaving(typed, ingredient)).toBe(reason);
});

test("too little is refused with the range that would do", () => {
  expect(batchForIngredient(recipe, white, "20")).toEqual({
    ok: false,
    reason: "outOfRange",
    min: { quantity: 28, unit: "g" },
    max: { quantity: 1.1, unit: "kg" },
  });
});

test("both ends of a stated range are accepted as they are written", () => {
  const units = fc.constantFrom("g", "piece", "tsp");
  const property = fc.property(fc.integer({ min: 1, max: 900 }), units, (quantity, unit) => {
    const single = aRecipe({ ingredientLines: [aLine(flour, quantity, unit)] });
    const refusal = batchForIngredient(single, flour, "0");
    const ends = "min" in refusal ? [refusal.min, refusal.max] : [];
    const accepted = ends.filter(
      (end) => batchForIngredient(single, flour, formatAmount(end, "fr")).ok,
    );
    expect(accepted).toHaveLength(2);
  });
  fc.assert(property, { seed: 1 });
});

test("whatever is typed gives a refusal or a batch that can be stored", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0123456789 ,./½-gkcl") });
  const property = fc.property(fc.oneof(typed, fc.string({ unit: "binary" })), (text) => {
    const result = batchForIngredient(recipe, flour, text);
    expect(!result.ok || batchSchema.safeParse(result.batch).success).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test("the total adds up an ingredient's lines", () => {
  expect(ingredientTotal(recipe, white)).toEqual({ quantity: 110, unit: "g" });
});

test("a pinch has no total", () => {
  expect(ingredientTotal(recipe, salt)).toBeNull();
});

test("a pinch is refused as a basis", () => {
  expect(linesWhenHaving("2", salt)).toBe("notScalable");
});
