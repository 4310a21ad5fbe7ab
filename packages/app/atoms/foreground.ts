import { atom } from "jotai";

/** When the app last came to the foreground, or null while it is in the background. */
export const foregroundSinceAtom = atom<number | null>(null);

export const isForegroundAtom = atom(
  (get) => get(foregroundSinceAtom) !== null,
  (_get, set, isForeground: boolean): void => {
    set(foregroundSinceAtom, (since) => (isForeground ? (since ?? Date.now()) : null));
  },
);
