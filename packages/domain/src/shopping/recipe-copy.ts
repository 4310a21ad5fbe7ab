import type { Ingredient, Recipe } from "../catalogue";
import { type Batch, batchForAmount, batchForMould, YIELD_LIMITS } from "../quantities";
import type { ShoppingRecipe } from "./list";

type RecipeCopy = Omit<ShoppingRecipe, keyof Batch | "id" | "addedAt" | "bought">;

export function copyOf(recipe: Recipe, ingredients: Ingredient[]): RecipeCopy {
  const { id, title, baseYield, yieldUnit } = recipe;
  const lines = recipe.ingredientLines.map(({ ingredientId, quantity, unit, scalable }) => {
    const ingredient = findIngredient(ingredients, ingredientId);
    if (!ingredient) throw new Error(`"${title}" uses an unknown ingredient: ${ingredientId}`);
    return { ingredient, quantity, unit, scalable };
  });
  return { recipeId: id, title, baseYield, yieldUnit, lines, withdrawn: false };
}

export function refreshChip(
  chip: ShoppingRecipe,
  recipe: Recipe | null,
  ingredients: Ingredient[],
): ShoppingRecipe {
  if (recipe) return { ...chip, ...copyOf(recipe, ingredients), ...carriedBatch(chip, recipe) };

  // Its ingredients still follow the catalogue, so that its lines keep merging with the others'.
  const lines = chip.lines.map((line) => ({
    ...line,
    ingredient: findIngredient(ingredients, line.ingredient.id) ?? line.ingredient,
  }));
  return { ...chip, lines, withdrawn: true };
}

/** What the cook asked for still stands: 8 guests, a 24 cm ring or 132 g of whites. */
function carriedBatch(chip: ShoppingRecipe, recipe: Recipe): Batch {
  const { basis } = chip;
  if (basis) {
    const result =
      basis.kind === "mould" ? batchForMould(recipe, basis.mould) : batchForAmount(recipe, basis);
    if (result.ok) return result.batch;
  }

  const sameShare = (recipe.baseYield * chip.yield) / chip.baseYield;
  const wanted = chip.yieldUnit === recipe.yieldUnit ? chip.yield : sameShare;
  const { min, max } = YIELD_LIMITS[recipe.yieldUnit];
  return { yield: Math.min(max, Math.max(min, Math.round(wanted))), basis: null };
}

function findIngredient(ingredients: Ingredient[], id: string): Ingredient | undefined {
  return ingredients.find((ingredient) => ingredient.id === id);
}
