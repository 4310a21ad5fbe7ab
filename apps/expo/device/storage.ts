import type { KeyValueStore } from "@mitron/domain/services";
import { createMMKV } from "react-native-mmkv";

/** Each id is its own file, so damage to the catalogue cannot take the cook's data with it. */
export function createStorage(id: "user" | "catalogue"): KeyValueStore {
  // By default, one bad checksum discards the whole store.
  const store = createMMKV({ id, recoveryStrategy: "recover-on-error" });
  return {
    get: (key) => store.getString(key),
    set: (key, value) => store.set(key, value),
    remove: (key) => store.remove(key),
    keys: () => store.getAllKeys(),
  };
}
