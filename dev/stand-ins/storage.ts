import type { KeyValueStore } from "@mitron/domain/services";
import { isSet } from "./conditions";

export function createBrowserStorage(name: string): KeyValueStore {
  const prefix = `${name}:`;
  return {
    get: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set(key, value) {
      if (isSet("diskFull")) throw new Error("The disk is full");
      localStorage.setItem(prefix + key, value);
    },
    remove: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage).flatMap((key) =>
        key.startsWith(prefix) ? [key.slice(prefix.length)] : [],
      ),
  };
}
