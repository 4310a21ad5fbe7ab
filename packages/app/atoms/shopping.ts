import { refreshChips } from "@mitron/domain/shopping";
import { atom } from "jotai";
import { atomWithReset } from "jotai/utils";
import { COLLECTIONS } from "../storage/collections";
import { storedAtom } from "../storage/stored-atom";
import { findRecipeAtom, overviewAtom, shelfAtom } from "./catalogue";
import { changeSettingsAtom, settingsAtom } from "./settings";

export const shoppingListAtom = storedAtom(COLLECTIONS.shopping);

/** Outside its form, so that the text is still there after the sheet is swiped away by mistake. */
export const typedItemAtom = atomWithReset({ name: "", quantity: "" });

/** Brings the chips' copies of their recipes up to the catalogue in use. */
export const refreshShoppingListAtom = atom(null, (get, set): void => {
  const { version } = get(overviewAtom);
  if (version === get(settingsAtom).catalogueVersion) return;

  const isSaved = set(shoppingListAtom, (list) =>
    refreshChips(list, get(findRecipeAtom), get(shelfAtom).read("ingredients")),
  );
  if (isSaved) set(changeSettingsAtom, { catalogueVersion: version });
});
