export { buildSearchIndex, type SearchIndex, searchIndexSchema } from "./search-index";
export { EMPTY_QUERY, type SearchQuery, searchRecipes } from "./search-recipes";
export { suggestIngredients } from "./suggest-ingredients";
export { sortByTitle } from "./titles";
export { keywordsOf } from "./words";
