import { readFileSync } from "node:fs";
import { parseCatalogue } from "@mitron/domain/catalogue";

/** As `npm run catalogue` built it. Parsing fails on any reference that does not resolve. */
export const catalogue = parseCatalogue(JSON.parse(readFileSync(".cache/catalogue.json", "utf8")));

export const { recipes } = catalogue;

export const ingredientOf = (line) =>
  catalogue.ingredients.find(({ id }) => id === line.ingredientId);

/** Without the opening step and the inlined bases. */
export const ownSteps = (recipe) =>
  recipe.steps.filter((step) => step.index > 0 && !recipe.preparations[step.preparationIndex].base);

export const idsOfRecipesThat = (isAtFault) => recipes.filter(isAtFault).map(({ id }) => id);

export const stepsThat = (isAtFault) =>
  recipes.flatMap((recipe) =>
    ownSteps(recipe)
      .filter(isAtFault)
      .map((step) => `${recipe.id}: ${step.text}`),
  );

/** A millilitre counts as a gram. Spoons, pinches and what is for the tin are left out. */
export function gramsOf(lines) {
  const gramsPerUnit = (line) =>
    ({ g: 1, ml: 1, piece: ingredientOf(line).pieceWeightG })[line.unit] ?? 0;
  return lines
    .filter((line) => line.scalable)
    .reduce((total, line) => total + line.quantity * gramsPerUnit(line), 0);
}
