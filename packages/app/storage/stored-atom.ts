import { atom, type WritableAtom } from "jotai";
import { languageAtom, servicesAtom } from "../atoms/services";
import { commonMessages } from "../messages/common";
import { notify } from "../notify";
import { type Collection, readCollection, setAside, writeCollection } from "./collection";

/** Writing takes a function of the current value, and says whether the result was saved. */
export type StoredAtom<Value> = WritableAtom<
  Value,
  [change: (current: Value) => Value],
  boolean
> & {
  /** If what is stored is damaged, sets it aside, saves what was readable and returns true. */
  repairAtom: WritableAtom<null, [], boolean>;
  clearAtom: WritableAtom<null, [], void>;
};

type Options = {
  /** For what must go on working on a full disk, such as a timer. Otherwise the change is undone. */
  keepsUnsavedChanges?: boolean;
};

/** Read on first use, even when that use is a write, and written on every change. */
export function storedAtom<Value>(
  collection: Collection<Value>,
  options: Options = {},
): StoredAtom<Value> {
  const readingAtom = atom((get) => readCollection(get(servicesAtom).userStorage, collection));
  const changedAtom = atom<{ value: Value } | null>(null);
  const hasBeenSavedAtom = atom(false);
  const valueAtom = atom((get) => (get(changedAtom) ?? get(readingAtom)).value);
  const isDamagedAtom = atom((get) => get(readingAtom).isDamaged && !get(hasBeenSavedAtom));

  const saveAtom = atom(null, (get, set, value: Value): boolean => {
    const { userStorage } = get(servicesAtom);
    try {
      if (get(isDamagedAtom)) setAside(userStorage, collection.key);
      writeCollection(userStorage, collection, value);
      set(hasBeenSavedAtom, true);
      return true;
    } catch {
      notify("error", commonMessages[get(languageAtom)].writeFailed);
      return false;
    }
  });

  const repairAtom = atom(null, (get, set): boolean => {
    if (get(isDamagedAtom)) set(saveAtom, get(valueAtom));
    return get(readingAtom).isDamaged;
  });

  const clearAtom = atom(null, (get, set): void => {
    get(servicesAtom).userStorage.remove(collection.key);
    set(hasBeenSavedAtom, true);
    set(changedAtom, { value: collection.salvage(undefined) });
  });

  const collectionAtom = atom(
    (get) => get(valueAtom),
    (get, set, change: (current: Value) => Value): boolean => {
      const value = change(get(valueAtom));
      if (value === get(valueAtom)) return true;
      const isSaved = set(saveAtom, value);
      if (isSaved || options.keepsUnsavedChanges) set(changedAtom, { value });
      return isSaved;
    },
  );
  return Object.assign(collectionAtom, { repairAtom, clearAtom });
}
