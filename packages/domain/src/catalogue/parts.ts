import type { SearchIndex } from "../search/search-index";
import type { Catalogue, Category } from "./catalogue";
import type { Ingredient } from "./ingredient";
import type { Technique, Utensil } from "./lessons";
import { type Recipe, totalMinutes } from "./recipe";

/** What a card shows. */
export type RecipeSummary = Pick<
  Recipe,
  "id" | "categoryId" | "title" | "difficulty" | "thumbnailKey"
> & {
  totalMinutes: number;
};

type Overview = { version: number; categories: Category[]; recipes: RecipeSummary[] };

export type Lesson = Technique & { recipeIds: string[] };

/** `bytes` is null for a picture that has not been drawn yet. */
export type MediaFile = { key: string; bytes: number | null };

/** A catalogue cut up, so that a phone reads only what the screen needs. Launch reads `overview`. */
export type CatalogueParts = {
  overview: Overview;
  ingredients: Ingredient[];
  search: SearchIndex;
  lessons: Lesson[];
  utensils: Utensil[];
  media: MediaFile[];
  /** By base recipe, the recipes built on it. */
  uses: Record<string, string[]>;
  [recipePart: `recipes/${string}`]: Recipe;
};

export function splitCatalogue(catalogue: Catalogue): CatalogueParts {
  const { version, categories, recipes } = catalogue;
  return {
    overview: { version, categories, recipes: recipes.map(summarise) },
    ingredients: catalogue.ingredients,
    search: catalogue.searchIndex,
    lessons: catalogue.techniques.map((technique) => toLesson(technique, recipes)),
    utensils: catalogue.utensils,
    media: mediaKeysOf(catalogue).map((key) => ({ key, bytes: catalogue.mediaSizes[key] ?? null })),
    uses: usesOfBases(recipes),
    ...Object.fromEntries(recipes.map((recipe) => [`recipes/${recipe.id}`, recipe])),
  };
}

/** Every key once. */
export function mediaKeysOf({ categories, techniques, recipes }: Catalogue): string[] {
  const keys = [
    ...categories.map((category) => category.coverImageKey),
    ...techniques.flatMap(({ video }) => (video ? [video.key, video.posterKey] : [])),
    ...recipes.flatMap((recipe) => [
      recipe.thumbnailKey,
      recipe.heroImageKey,
      ...recipe.steps.flatMap((step) => step.mediaKeys),
    ]),
  ];
  return [...new Set(keys)];
}

export function baseIdsOf(recipe: Recipe): string[] {
  return [...new Set(recipe.preparations.flatMap(({ base }) => (base ? [base.id] : [])))];
}

function summarise(recipe: Recipe): RecipeSummary {
  const { id, categoryId, title, difficulty, thumbnailKey } = recipe;
  return { id, categoryId, title, difficulty, thumbnailKey, totalMinutes: totalMinutes(recipe) };
}

function toLesson(technique: Technique, recipes: Recipe[]): Lesson {
  const practising = recipes.filter((recipe) =>
    recipe.steps.some((step) => step.techniqueId === technique.id),
  );
  return { ...technique, recipeIds: practising.map((recipe) => recipe.id) };
}

function usesOfBases(recipes: Recipe[]): Record<string, string[]> {
  const uses: Record<string, string[]> = {};
  for (const recipe of recipes) {
    for (const baseId of baseIdsOf(recipe)) uses[baseId] = [...(uses[baseId] ?? []), recipe.id];
  }
  return uses;
}
