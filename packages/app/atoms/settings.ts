import { atom } from "jotai";
import { COLLECTIONS } from "../storage/collections";
import type { Settings } from "../storage/records";
import { storedAtom } from "../storage/stored-atom";

// Switching the microphone off must work even when the choice cannot be saved.
export const settingsAtom = storedAtom(COLLECTIONS.settings, { keepsUnsavedChanges: true });

export const changeSettingsAtom = atom(null, (_get, set, changes: Partial<Settings>): void => {
  set(settingsAtom, (settings) => ({ ...settings, ...changes }));
});
