import { z } from "zod";
import { allergenSchema, type Ingredient } from "../catalogue/ingredient";
import { idSchema } from "../catalogue/keys";
import { type Recipe, recipeSchema, totalMinutes } from "../catalogue/recipe";
import { otherNamesOf } from "./other-names";
import { sortByTitle } from "./titles";
import { keywordsOf, spaced } from "./words";

/** Keeps a chip from matching across the end of one name and the start of the next. */
const NAME_SEPARATOR = "|";

const indexedRecipeSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  difficulty: recipeSchema.shape.difficulty,
  minutes: z.int().nonnegative(),
  allergens: z.array(allergenSchema),
  titleWords: z.string(),
  ingredientWords: z.string(),
  /** Its kind of dish and its other names, searched only when the rest finds nothing. */
  dishWords: z.string(),
});
export type IndexedRecipe = z.infer<typeof indexedRecipeSchema>;

export const searchIndexSchema = z.object({
  /** In title order, so that results need no sorting. */
  recipes: z.array(indexedRecipeSchema),
  /** Those that some recipe uses, the most used first. */
  ingredients: z.array(z.object({ name: z.string().min(1), words: z.string() })),
  /** Every word of the recipes, once. */
  vocabulary: z.string(),
});
export type SearchIndex = z.infer<typeof searchIndexSchema>;

export function buildSearchIndex(recipes: Recipe[], ingredients: Ingredient[]): SearchIndex {
  const used = mostUsedFirst(ingredients, recipes);
  const vocabulary = new Set([
    ...recipes.flatMap(titleWordsOf),
    ...recipes.flatMap(dishWordsOf),
    ...used.flatMap(({ name }) => keywordsOf(name)),
  ]);
  return {
    recipes: sortByTitle(recipes, ({ title }) => title).map((recipe) => indexRecipe(recipe, used)),
    ingredients: used.map(({ name }) => ({ name, words: spaced(keywordsOf(name)) })),
    vocabulary: spaced([...vocabulary].sort()),
  };
}

export function ingredientVocabularyOf({ ingredients }: SearchIndex): string {
  return ingredients.map(({ words }) => words).join("");
}

function indexRecipe(recipe: Recipe, ingredients: Ingredient[]): IndexedRecipe {
  return {
    id: recipe.id,
    categoryId: recipe.categoryId,
    difficulty: recipe.difficulty,
    minutes: totalMinutes(recipe),
    allergens: recipe.allergens,
    titleWords: spaced(titleWordsOf(recipe)),
    ingredientWords: ingredients
      .filter((ingredient) => uses(recipe, ingredient))
      .map(({ name }) => spaced(keywordsOf(name)))
      .join(NAME_SEPARATOR),
    dishWords: spaced(dishWordsOf(recipe)),
  };
}

/** A name with a hyphen is also typed as one word: "micuit", "quatrequarts". */
function titleWordsOf({ title }: Recipe): string[] {
  return [...new Set([...keywordsOf(title), ...keywordsOf(title.replace(/-/g, ""))])];
}

function dishWordsOf({ dishType, title }: Recipe): string[] {
  return keywordsOf(`${dishType} ${otherNamesOf(title)}`);
}

function mostUsedFirst(ingredients: Ingredient[], recipes: Recipe[]): Ingredient[] {
  return sortByTitle(ingredients, ({ name }) => name)
    .map((ingredient) => ({
      ingredient,
      count: recipes.filter((recipe) => uses(recipe, ingredient)).length,
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count)
    .map(({ ingredient }) => ingredient);
}

function uses(recipe: Recipe, ingredient: Ingredient): boolean {
  return recipe.ingredientLines.some((line) => line.ingredientId === ingredient.id);
}
