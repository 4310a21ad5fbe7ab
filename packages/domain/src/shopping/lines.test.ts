import {
  aLine,
  butter,
  egg,
  flour,
  lemon,
  milk,
  rum,
  salt,
  sugar,
  white,
  yolk,
} from "../../../../test/support/builders";
import {
  linesOf,
  listOf,
  readOut,
  recipeA,
  recipeB,
  recipeOf,
} from "../../../../test/support/shopping-lists";
import type { IngredientLine } from "../catalogue";
import { addFreeItem, EMPTY_LIST, eggsToBuy, linesByAisle } from ".";

const oneRecipeEach = (lines: IngredientLine[], guests?: number) =>
  listOf(
    lines.map((line, position) => recipeOf(`Recette ${position}`, line)),
    guests,
  );

test("an empty list has no aisles", () => {
  expect(linesByAisle(EMPTY_LIST)).toEqual([]);
});

test.each<[string[], IngredientLine[]]>([
  [["350 g beurre"], [aLine(butter, 200), aLine(butter, 150)]],
  [["1.25 kg farine"], [aLine(flour, 1, "kg"), aLine(flour, 250)]],
  [["500 ml lait entier"], [aLine(milk, 0.25, "l"), aLine(milk, 250, "ml")]],
  [["3 citrons"], [aLine(lemon, 2, "piece"), aLine(lemon, 1, "piece")]],
  [["5 œufs"], [aLine(egg, 3, "piece"), aLine(egg, 2, "piece")]],
  [["250 g œufs"], [aLine(egg, 3, "piece"), aLine(egg, 100)]],
  [
    ["2 citrons", "300 g citrons"],
    [aLine(lemon, 2, "piece"), aLine(lemon, 300)],
  ],
  [["4 tsp sucre"], [aLine(sugar, 1, "tbsp"), aLine(sugar, 1, "tsp")]],
  [["3 tbsp rhum"], [aLine(rum, 1, "tbsp"), aLine(rum, 2, "tbsp")]],
  [["115 ml rhum"], [aLine(rum, 100, "ml"), aLine(rum, 1, "tbsp")]],
  [["2 pinches sel"], [aLine(salt, 1, "pinch"), aLine(salt, 1, "pinch")]],
  [["sel, to taste"], [aLine(salt, null, "to_taste"), aLine(salt, null, "to_taste")]],
])("two recipes merge into %j", (expected, lines) => {
  expect(readOut(oneRecipeEach(lines))).toEqual(expected);
});

test("an ingredient used twice in one recipe is scaled and summed", () => {
  const list = listOf([recipeOf("A", aLine(sugar, 50), aLine(sugar, 150))], 12);
  expect(readOut(list)).toEqual(["400 g sucre"]);
});

test("weights are rounded once, after the sum", () => {
  expect(readOut(oneRecipeEach(Array(3).fill(aLine(flour, 100)), 2))).toEqual(["100 g farine"]);
});

test("pieces are summed as each recipe shows them", () => {
  expect(readOut(oneRecipeEach(Array(3).fill(aLine(egg, 1, "piece")), 7))).toEqual(["4½ œufs"]);
});

test("the lines of one ingredient stay side by side", () => {
  const list = oneRecipeEach([aLine(sugar, 100), aLine(flour, 250), aLine(sugar, 2, "tsp")]);
  expect(readOut(list)).toEqual(["250 g farine", "100 g sucre", "2 tsp sucre"]);
});

test("aisles come in the shop's order", () => {
  const list = oneRecipeEach([aLine(salt, 5), aLine(flour, 250), aLine(butter, 100)]);
  expect(linesByAisle(list).map(({ aisle }) => aisle)).toEqual(["dairy", "flours_sugars", "other"]);
});

test("a free item goes under other, whatever its name", () => {
  const list = addFreeItem(EMPTY_LIST, { id: "pack", name: "beurre", quantity: "1 paquet" });
  expect(linesByAisle(list).map(({ aisle }) => aisle)).toEqual(["other"]);
});

test("the egg lines end their aisle", () => {
  const list = oneRecipeEach([aLine(white, 60), aLine(milk, 1, "l"), aLine(egg, 2, "piece")]);
  expect(readOut(list)).toEqual(["1 l lait entier", "60 g blancs d'œufs", "2 œufs"]);
});

test("a line names the recipes that need it", () => {
  const list = listOf([recipeA, recipeOf("Meringues", aLine(sugar, 200)), recipeB]);
  expect(linesOf(list)[0]).toMatchObject({ name: "beurre", recipeTitles: ["A", "B"] });
});

test.each<[string, number, IngredientLine[]]>([
  [
    "2 eggs, 6 yolks and 4 whites",
    8,
    [aLine(egg, 2, "piece"), aLine(yolk, 6, "piece"), aLine(white, 4, "piece")],
  ],
  ["80 g of yolks and 132 g of whites", 5, [aLine(yolk, 80), aLine(white, 132)]],
  ["1½ eggs", 2, [aLine(egg, 1.5, "piece")]],
  ["lines without eggs", 0, [aLine(butter, 100)]],
])("%s take %i eggs", (_, eggs, lines) => {
  expect(eggsToBuy(linesOf(oneRecipeEach(lines)))).toBe(eggs);
});
