import type { IngredientLine, Recipe } from "@mitron/domain/catalogue";
import { describeLine, formatAmount } from "@mitron/domain/quantities";
import {
  addRecipe,
  changeBatch,
  EMPTY_LIST,
  linesByAisle,
  type ShoppingLine,
  type ShoppingList,
} from "@mitron/domain/shopping";
import { aLine, aRecipe, butter, pantry } from "./builders";

export const recipeA = recipeOf("A", aLine(butter, 200));
export const recipeB = recipeOf("B", aLine(butter, 150));
export const recipeC = recipeOf("C", aLine(butter, 100));

export const BUTTER_KEY = "beurre:weight";

export function recipeOf(title: string, ...ingredientLines: IngredientLine[]): Recipe {
  return aRecipe({ title, ingredientLines });
}

/** The chip's id is the recipe's title. */
export function withRecipe(list: ShoppingList, recipe: Recipe, guests = 6): ShoppingList {
  const batch = { yield: guests, basis: null };
  return addRecipe(list, { id: recipe.title, recipe, ingredients: pantry, batch, now: 0 });
}

export function listOf(recipes: Recipe[], guests = 6): ShoppingList {
  return recipes.reduce((list, recipe) => withRecipe(list, recipe, guests), EMPTY_LIST);
}

export function withGuests(list: ShoppingList, chipId: string, guests: number): ShoppingList {
  return changeBatch(list, chipId, { yield: guests, basis: null });
}

export function linesOf(list: ShoppingList): ShoppingLine[] {
  return linesByAisle(list).flatMap(({ lines }) => lines);
}

/** Each line in short: "✓ 450 g beurre, 100 g more". */
export function readOut(list: ShoppingList): string[] {
  return linesOf(list).map((line) => `${line.ticked ? "✓ " : ""}${textOf(line)}`);
}

function textOf(line: ShoppingLine): string {
  if (line.kind === "free") return line.quantity ? `${line.name} (${line.quantity})` : line.name;
  const text = describeLine(line.amount, line.ingredient, "en");
  return line.shortfall ? `${text}, ${formatAmount(line.shortfall, "en")} more` : text;
}
