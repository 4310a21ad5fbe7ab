import {
  almond,
  anIngredient,
  egg,
  flour,
  gelatine,
  lemon,
  salt,
  white,
  yolk,
} from "../../../../test/support/builders";
import type { Ingredient, Unit } from "../catalogue";
import { describeLine, formatAmount, nameFor, pieceHint } from ".";

/** In the tables, ~ stands for a no-break space. */
const visible = (text: string | null) => text?.replaceAll("\u00a0", "~") ?? null;

test.each<[number, Unit, string]>([
  [9.94, "g", "9.9 g"],
  [9.95, "g", "10 g"],
  [9.96, "g", "10 g"],
  [10.5, "g", "11 g"],
  [999.4, "g", "999 g"],
  [999.5, "g", "1 kg"],
  [999.6, "g", "1 kg"],
  [1005, "g", "1.01 kg"],
  [1.005, "kg", "1.01 kg"],
  [1500, "ml", "1.5 l"],
  [0.25, "l", "250 ml"],
  [14.500000000000002, "piece", "14½"],
  [1.01, "piece", "1½"],
  [1.125, "tsp", "1¼ tsp"],
  [2, "pinch", "2 pinches"],
])("%d %s is written %s in English", (quantity, unit, expected) => {
  expect(formatAmount({ quantity, unit }, "en")).toBe(expected);
});

test.each<[number, Unit, string]>([
  [333.3, "g", "333~g"],
  [1333, "g", "1,33~kg"],
  [0.03, "tsp", "¼~c. à café"],
  [2, "tbsp", "2~c. à soupe"],
  [2, "pinch", "2~pincées"],
])("%d %s is written %s in French", (quantity, unit, expected) => {
  expect(visible(formatAmount({ quantity, unit }, "fr"))).toBe(expected);
});

test.each<[string, number | null, Unit, Ingredient]>([
  ["200~g de farine", 200, "g", flour],
  ["200~g d'amandes", 200, "g", almond],
  ["100~g d'œufs", 100, "g", egg],
  ["50~ml d'huile", 50, "ml", anIngredient("huile")],
  ["50~g d'écorce d'orange", 50, "g", anIngredient("écorce d'orange")],
  ["125~g de yaourt", 125, "g", anIngredient("yaourt")],
  ["1½~œuf", 1.5, "piece", egg],
  ["2~œufs", 1.6, "piece", egg],
  ["3~citrons", 3, "piece", lemon],
  ["3~feuilles de gélatine", 3, "piece", gelatine],
  ["1~pincée de sel", 1, "pinch", salt],
  ["sel, selon besoin", null, "to_taste", salt],
])("a line reads %s", (expected, quantity, unit, ingredient) => {
  expect(visible(describeLine({ quantity, unit }, ingredient, "fr"))).toBe(expected);
});

test("an English line keeps the French name", () => {
  expect(describeLine({ quantity: 1500, unit: "g" }, almond, "en")).toBe("1.5 kg amandes");
});

test.each<[string, number, Unit]>([
  ["jaune d'œuf", 1, "piece"],
  ["jaunes d'œufs", 4, "piece"],
  ["jaunes d'œufs", 80, "g"],
])("the name is %s beside %d %s", (expected, quantity, unit) => {
  expect(nameFor({ quantity, unit }, yolk)).toBe(expected);
});

test.each<[string | null, number, Unit, Ingredient]>([
  ["≈~4~jaunes", 80, "g", yolk],
  ["≈~4½~blancs", 132, "g", white],
  ["≈~1~œuf", 55, "g", egg],
  ["≈~5~œufs", 250, "g", egg],
  ["≈~21~œufs", 1.03, "kg", egg],
  [null, 5, "g", egg],
  [null, 3, "piece", egg],
  [null, 200, "g", flour],
])("the hint is %s for %d %s", (expected, quantity, unit, ingredient) => {
  expect(visible(pieceHint({ quantity, unit }, ingredient))).toBe(expected);
});
