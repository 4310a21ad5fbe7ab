import { atom } from "jotai";
import { recordFor, withoutRecord, withRecord } from "../storage/by-recipe";
import { COLLECTIONS } from "../storage/collections";
import type { ForRecipe } from "../storage/records";
import { storedAtom } from "../storage/stored-atom";

export const favouritesAtom = storedAtom(COLLECTIONS.favourites);

export const toggleFavouriteAtom = atom(null, (_get, set, { recipeId, title }: ForRecipe): void => {
  set(favouritesAtom, (favourites) =>
    recordFor(favourites, recipeId)
      ? withoutRecord(favourites, recipeId)
      : withRecord(favourites, { recipeId, title, createdAt: Date.now() }),
  );
});
