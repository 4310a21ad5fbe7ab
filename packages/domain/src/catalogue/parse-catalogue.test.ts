import { aCatalogue, aLine, aRecipe, aStep, flour } from "../../../../test/support/builders";
import { parseCatalogue, type Recipe } from ".";

test("a sound catalogue is returned as it is", () => {
  expect(parseCatalogue(aCatalogue())).toEqual(aCatalogue());
});

test("a field added by a later server does not stop an older app", () => {
  expect(parseCatalogue({ ...aCatalogue(), seasons: [] })).toEqual(aCatalogue());
});

test.each([[null], [[]], [{ version: 13 }], ["<html>"]])("%j is refused", (json) => {
  expect(() => parseCatalogue(json)).toThrow("Invalid catalogue");
});

const onAbsentBase = { title: "Cuire", handsOnMinutes: 5, base: { id: "creme", title: "Crème" } };

test.each<[string, Partial<Recipe>]>([
  ['unknown category "glaces"', { categoryId: "glaces" }],
  ['unknown recipe "creme"', { preparations: [onAbsentBase] }],
  ['unknown ingredient "safran"', { steps: [aStep({ ingredientIds: ["safran"] })] }],
  ['unknown technique "flamber"', { steps: [aStep({ techniqueId: "flamber" })] }],
  ["past its ingredient lines", { steps: [aStep({ lineIndexes: [1] })] }],
  [
    "outside its preparations",
    { ingredientLines: [aLine(flour, 1, "g", { preparationIndex: 1 })] },
  ],
  [
    "ends before it starts",
    { steps: [aStep({ waits: [{ kind: "rest", minSec: 9, maxSec: 8 }] })] },
  ],
  ["media do not match its type", { steps: [aStep({ mediaType: "video" })] }],
  ["heroImageKey", { heroImageKey: "../hero.webp" }],
])("a faulty recipe is refused with the words: %s", (cause, fields) => {
  expect(() => parseCatalogue(aCatalogue({ recipes: [aRecipe(fields)] }))).toThrow(cause);
});

test("misnumbered steps are refused", () => {
  const recipes = [{ ...aRecipe(), steps: [aStep({ index: 1 })] }];
  expect(() => parseCatalogue(aCatalogue({ recipes }))).toThrow("steps out of order");
});

test("two recipes with one id are refused", () => {
  const recipes = [aRecipe(), aRecipe()];
  expect(() => parseCatalogue(aCatalogue({ recipes }))).toThrow('duplicate recipe "sables"');
});

test.each([
  ["lacks a recipe", []],
  ["holds a withdrawn recipe", [aRecipe(), aRecipe({ title: "Tuiles" })]],
  ["has an old time", [aRecipe({ bakeMinutes: 20 })]],
])("a search index that %s is refused", (_, recipes) => {
  const { searchIndex } = aCatalogue({ recipes });
  expect(() => parseCatalogue(aCatalogue({ searchIndex }))).toThrow("search index");
});
