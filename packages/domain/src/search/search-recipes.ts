import type { Allergen, Difficulty } from "../catalogue";
import { withoutPlural } from "../text";
import { type IndexedRecipe, ingredientVocabularyOf, type SearchIndex } from "./search-index";
import { hasTerm, type Term, termsOf } from "./terms";
import { spaced, typedWordsOf } from "./words";

export type SearchQuery = {
  text: string;
  /** Any of them. Every other filter has to hold. */
  categoryIds: string[];
  /** The chips' texts. */
  ingredients: string[];
  difficulty: Difficulty | null;
  /** Preparation, baking and rest together. */
  maxMinutes: number | null;
  withoutAllergens: Allergen[];
};

export const EMPTY_QUERY: SearchQuery = {
  text: "",
  categoryIds: [],
  ingredients: [],
  difficulty: null,
  maxMinutes: null,
  withoutAllergens: [],
};

/** Recipe ids: those whose title holds every word, then the others, each in title order. */
export function searchRecipes(index: SearchIndex, query: SearchQuery): string[] {
  const terms = termsOf(query.text, index.vocabulary);
  const candidates = applyFilters(index.recipes, query);

  // Titles are short, so the words that name no ingredient narrow the search at little cost.
  const pantry = ingredientVocabularyOf(index);
  const titleTerms = terms.filter((term) => !hasTerm(pantry, term));
  const found = withEveryTerm(withEveryTerm(candidates, titleTerms, isTitled), terms, mentions);
  if (found.length > 0) return titlesFirst(found, terms);

  // No title says "gâteau au chocolat", yet several recipes are one.
  return titlesFirst(withEveryTerm(candidates, terms, mentionsOrIs), terms);
}

function withEveryTerm(
  recipes: IndexedRecipe[],
  terms: Term[],
  matches: (recipe: IndexedRecipe, term: Term) => boolean,
): IndexedRecipe[] {
  return terms.reduce((kept, term) => kept.filter((recipe) => matches(recipe, term)), recipes);
}

function isTitled({ titleWords }: IndexedRecipe, term: Term): boolean {
  return term.some((form) => titleWords.includes(form));
}

function mentions({ titleWords, ingredientWords }: IndexedRecipe, term: Term): boolean {
  return term.some((form) => titleWords.includes(form) || ingredientWords.includes(form));
}

function mentionsOrIs(recipe: IndexedRecipe, term: Term): boolean {
  return mentions(recipe, term) || hasTerm(recipe.dishWords, term);
}

function titlesFirst(found: IndexedRecipe[], terms: Term[]): string[] {
  const byTitle: string[] = [];
  const byIngredient: string[] = [];
  for (const { id, titleWords } of found) {
    const rank = terms.every((term) => hasTerm(titleWords, term)) ? byTitle : byIngredient;
    rank.push(id);
  }
  return [...byTitle, ...byIngredient];
}

function applyFilters(recipes: IndexedRecipe[], query: SearchQuery): IndexedRecipe[] {
  const { categoryIds, difficulty, maxMinutes } = query;
  let kept = recipes;
  if (categoryIds.length > 0)
    kept = kept.filter(({ categoryId }) => categoryIds.includes(categoryId));
  if (difficulty !== null) kept = kept.filter((recipe) => recipe.difficulty === difficulty);
  if (maxMinutes !== null) kept = kept.filter(({ minutes }) => minutes <= maxMinutes);
  for (const allergen of query.withoutAllergens) {
    kept = kept.filter(({ allergens }) => !allergens.includes(allergen));
  }
  for (const chip of query.ingredients.map(chipPattern)) {
    kept = kept.filter(({ ingredientWords }) => chip.test(ingredientWords));
  }
  return kept;
}

/** Whole words, singular or plural. Folded words hold nothing that needs escaping. */
function chipPattern(chip: string): RegExp {
  return new RegExp(spaced(typedWordsOf(chip).map((word) => `${withoutPlural(word)}[sx]?`)));
}
