export { addRecipe, changeBatch, refreshChips, removeChip } from "./chip-actions";
export { eggsToBuy } from "./eggs";
export { addFreeItem, clearTicked, deleteLine, toggleLine, undoDeletion } from "./line-actions";
export { type AisleGroup, linesByAisle, type ShoppingLine } from "./lines";
export {
  EMPTY_LIST,
  type ShoppingList,
  type ShoppingRecipe,
  shoppingItemSchema,
  shoppingRecipeSchema,
} from "./list";
