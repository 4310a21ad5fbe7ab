import { ingredientVocabularyOf, type SearchIndex } from "./search-index";
import { hasTerm, termsOf } from "./terms";

const MAX_SUGGESTIONS = 8;

/** Names to offer as chips: those that start with what is typed, then the most used. */
export function suggestIngredients(index: SearchIndex, typed: string): string[] {
  const terms = termsOf(typed, ingredientVocabularyOf(index));
  const [firstTerm] = terms;
  if (!firstTerm) return [];

  const found = index.ingredients.filter(({ words }) =>
    terms.every((term) => hasTerm(words, term)),
  );
  const leading = found.filter(({ words }) => firstTerm.some((form) => words.startsWith(form)));
  return [...new Set([...leading, ...found])].slice(0, MAX_SUGGESTIONS).map(({ name }) => name);
}
