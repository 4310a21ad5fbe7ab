import { atom } from "jotai";
import { RESET } from "jotai/utils";
import { SET_ASIDE_PREFIX } from "../storage/collection";
import { chosenBatchesAtom } from "./batches";
import { favouritesAtom } from "./favourites";
import { noteDraftsAtom, notesAtom } from "./notes";
import { plansAtom } from "./plans";
import { progressAtom } from "./progress";
import { servicesAtom } from "./services";
import { settingsAtom } from "./settings";
import { captionDraftsAtom, shareRecordsAtom } from "./shares";
import { shoppingListAtom, typedItemAtom } from "./shopping";
import { timersAtom } from "./timers";

const USER_DATA = [
  favouritesAtom,
  notesAtom,
  noteDraftsAtom,
  shoppingListAtom,
  timersAtom,
  progressAtom,
  plansAtom,
  shareRecordsAtom,
  captionDraftsAtom,
];

/** The titles that the baker's own records remember, for recipes that have been withdrawn. */
export const keptTitlesAtom = atom((get) => {
  const records = [
    ...get(favouritesAtom),
    ...get(notesAtom),
    ...get(shoppingListAtom).recipes,
    ...get(progressAtom),
    ...get(plansAtom),
  ];
  return new Map(records.map(({ recipeId, title }) => [recipeId, title]));
});

/** Says whether anything had to be set aside. */
export const repairUserDataAtom = atom(null, (_get, set): boolean =>
  [...USER_DATA, settingsAtom].map(({ repairAtom }) => set(repairAtom)).includes(true),
);

export const deleteUserDataAtom = atom(null, (get, set): void => {
  const { userStorage, alerts, photoPicker } = get(servicesAtom);
  for (const { clearAtom } of USER_DATA) set(clearAtom);
  for (const key of userStorage.keys()) {
    if (key.startsWith(SET_ASIDE_PREFIX)) userStorage.remove(key);
  }
  set(chosenBatchesAtom, []);
  set(typedItemAtom, RESET);
  // Pending alerts follow the timers and plans by themselves.
  alerts.dismissDelivered();
  photoPicker.forget();
});
