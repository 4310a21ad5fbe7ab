import type { Ingredient, IngredientLine, Recipe } from "@mitron/domain/catalogue";
import { type Batch, pieceHint, scaleLine } from "@mitron/domain/quantities";

/** A recipe with the ingredients of the catalogue that it came from. */
export type OpenRecipe = { recipe: Recipe; ingredients: Map<string, Ingredient> };

export type ScaledLine = IngredientLine & { index: number; ingredient: Ingredient };

export function scaledLines({ recipe, ingredients }: OpenRecipe, batch: Batch): ScaledLine[] {
  return recipe.ingredientLines.flatMap((line, index) => {
    const ingredient = ingredients.get(line.ingredientId);
    return ingredient
      ? [{ ...scaleLine(line, recipe.baseYield, batch.yield), index, ingredient }]
      : [];
  });
}

/** "≈ 4 jaunes, froids", or nothing. */
export function remarksOn(line: ScaledLine): string {
  return [pieceHint(line, line.ingredient), line.preparation].filter(Boolean).join(", ");
}
