import type { Ingredient, Recipe } from "../catalogue";
import type { Batch } from "../quantities";
import { isFreeItem, type ShoppingList, type ShoppingRecipe } from "./list";
import { openNeeds } from "./needs";
import { copyOf, refreshChip } from "./recipe-copy";

const DOUBLE_TAP_MS = 1000;

type Addition = {
  id: string;
  recipe: Recipe;
  /** The catalogue's ingredients, or at least the recipe's. */
  ingredients: Ingredient[];
  batch: Batch;
  now: number;
};

/** The same recipe again is a second chip, unless it is the second half of a double tap. */
export function addRecipe(list: ShoppingList, addition: Addition): ShoppingList {
  const { id, recipe, ingredients, batch, now } = addition;
  const isDoubleTap = list.recipes.some(
    (chip) =>
      chip.recipeId === recipe.id &&
      chip.yield === batch.yield &&
      Math.abs(now - chip.addedAt) < DOUBLE_TAP_MS,
  );
  if (isDoubleTap) return list;

  const chip = { ...batch, ...copyOf(recipe, ingredients), id, addedAt: now, bought: {} };
  return withChips(list, [...list.recipes, chip]);
}

export function changeBatch(list: ShoppingList, chipId: string, batch: Batch): ShoppingList {
  const chips = list.recipes.map((chip) =>
    chip.id === chipId ? { ...chip, yield: batch.yield, basis: batch.basis } : chip,
  );
  return withChips(list, chips);
}

export function removeChip(list: ShoppingList, chipId: string): ShoppingList {
  const chips = list.recipes.filter((chip) => chip.id !== chipId);
  return withChips(list, chips);
}

/** After a catalogue update. `findRecipe` gives nothing for a recipe that was withdrawn. */
export function refreshChips(
  list: ShoppingList,
  findRecipe: (recipeId: string) => Recipe | null | undefined,
  ingredients: Ingredient[],
): ShoppingList {
  const chips = list.recipes.map((chip) =>
    refreshChip(chip, findRecipe(chip.recipeId) ?? null, ingredients),
  );
  return withChips(list, chips);
}

/** A tick goes with its line, and a deletion with the last chip that it hid. */
function withChips(list: ShoppingList, recipes: ShoppingRecipe[]): ShoppingList {
  const needs = openNeeds({ ...list, recipes });
  const items = list.items.filter((item) => {
    if (item.manualOverride) return recipes.some((chip) => item.hiddenChipIds.includes(chip.id));
    return needs.has(item.lineKey) || isFreeItem(item);
  });
  return { recipes, items };
}
