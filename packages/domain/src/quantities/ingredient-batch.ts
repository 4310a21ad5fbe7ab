import type { Ingredient, IngredientLine, Recipe } from "../catalogue";
import { type Amount, scaleLine, scales } from "./amount";
import { BATCH_LIMITS, type Batch, isWithinLimits, type OutOfRange } from "./batch";
import { amountOf, measureOf, sharedUnit, totalSize, type UnitFamily } from "./measure";
import { roundAmount } from "./rounding";
import { parseAmount } from "./typed-amount";
import type { TypingRefusal } from "./typed-number";

type IngredientRefusal = TypingRefusal | OutOfRange<Amount> | { ok: false; reason: "notScalable" };

type IngredientBasis = Extract<Batch["basis"], { kind: "ingredient" }>;
type IngredientBatch = { ok: true; batch: Batch } | IngredientRefusal;

/** All that the recipe takes of the ingredient. Null if none of it scales, as with a pinch. */
export function ingredientTotal(recipe: Recipe, ingredient: Ingredient): Amount | null {
  if (comparableLines(recipe, ingredient).length === 0) return null;
  return totalAt(recipe, ingredient, recipe.baseYield);
}

/** The batch that uses up what the cook has. A bare number is in the unit of `ingredientTotal`. */
export function batchForIngredient(
  recipe: Recipe,
  ingredient: Ingredient,
  typed: string,
): IngredientBatch {
  const total = ingredientTotal(recipe, ingredient);
  if (!total) return { ok: false, reason: "notScalable" };

  const parsed = parseAmount(typed, ingredient, total.unit);
  if (!parsed.ok) return parsed;
  const { quantity, unit } = parsed;
  return batchForAmount(recipe, { kind: "ingredient", ingredient, quantity, unit });
}

export function batchForAmount(recipe: Recipe, basis: IngredientBasis): IngredientBatch {
  const { ingredient } = basis;
  const lines = comparableLines(recipe, ingredient);
  const available = measureOf(basis, ingredient);
  if (available.family !== familyOf(lines, ingredient)) return { ok: false, reason: "wrongUnit" };

  // The butter for the tin is needed whatever the batch, so it comes off first.
  const scalingSize = sizeOf(lines.filter(scales), ingredient);
  const fixedSize = sizeOf(lines, ingredient) - scalingSize;
  const newYield = (recipe.baseYield * (available.size - fixedSize)) / scalingSize;
  if (isWithinLimits(recipe, newYield)) return { ok: true, batch: { yield: newYield, basis } };

  // Rounded inwards, so that typing either end as it is shown is accepted.
  return {
    ok: false,
    reason: "outOfRange",
    min: roundAmount(totalAt(recipe, ingredient, recipe.baseYield * BATCH_LIMITS.min), Math.ceil),
    max: roundAmount(totalAt(recipe, ingredient, recipe.baseYield * BATCH_LIMITS.max), Math.floor),
  };
}

function totalAt(recipe: Recipe, ingredient: Ingredient, newYield: number): Amount {
  const lines = comparableLines(recipe, ingredient);
  const scaled = lines.map((line) => scaleLine(line, recipe.baseYield, newYield));
  return amountOf(sizeOf(scaled, ingredient), sharedUnit(lines), ingredient);
}

/** The ingredient's lines that add up. Beside 100 g of sugar, a spoonful is left out. */
function comparableLines(recipe: Recipe, ingredient: Ingredient): IngredientLine[] {
  const lines = recipe.ingredientLines.filter((line) => line.ingredientId === ingredient.id);
  if (!lines.some(scales)) return [];
  const family = familyOf(lines.filter(scales), ingredient);
  return lines.filter((line) => measureOf(line, ingredient).family === family);
}

function familyOf(lines: Amount[], ingredient: Ingredient): UnitFamily {
  return measureOf({ quantity: 1, unit: sharedUnit(lines) }, ingredient).family;
}

function sizeOf(lines: Amount[], ingredient: Ingredient): number {
  return totalSize(lines.map((line) => measureOf(line, ingredient)));
}
