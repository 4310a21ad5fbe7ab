import {
  almond,
  anIngredient,
  egg,
  flour,
  gelatine,
  milk,
  rum,
  salt,
  vanilla,
  yolk,
} from "../../../../test/support/builders";
import type { Ingredient, Unit } from "../catalogue";
import { speakLine } from ".";

test.each<[string, number | null, Unit, Ingredient]>([
  ["333 grammes de farine", 333.3, "g", flour],
  ["1,33 kilo d'amandes", 1333, "g", almond],
  ["0,5 gramme de sel", 0.5, "g", salt],
  ["250 millilitres de lait entier", 0.25, "l", milk],
  ["2 litres de lait entier", 2000, "ml", milk],
  ["un demi-œuf", 0.5, "piece", egg],
  ["un œuf et demi", 1.5, "piece", egg],
  ["4 œufs", 4, "piece", egg],
  ["un jaune d'œuf", 1, "piece", yolk],
  ["une demi-gousse de vanille", 0.5, "piece", vanilla],
  ["2 gousses de vanille et demie", 2.5, "piece", vanilla],
  ["une feuille de gélatine", 1, "piece", gelatine],
  ["une fleur comestible", 1, "piece", anIngredient("fleur comestible")],
  ["un quart de cuillère à café de sel", 0.25, "tsp", salt],
  ["trois quarts de cuillère à café de sel", 0.75, "tsp", salt],
  ["une cuillère à soupe et demie de rhum", 1.5, "tbsp", rum],
  ["une pincée de sel", 1, "pinch", salt],
  ["sel, selon besoin", null, "to_taste", salt],
])("a line is spoken as %s", (expected, quantity, unit, ingredient) => {
  expect(speakLine({ quantity, unit }, ingredient)).toBe(expected);
});
