/** `writesLeft` counts down to a full disk. */
export function createFakeStorage(entries = {}) {
  const storage = {
    texts: new Map(Object.entries(entries)),
    writesLeft: Number.POSITIVE_INFINITY,
    get: (key) => storage.texts.get(key),
    set(key, value) {
      if (storage.writesLeft <= 0) throw new Error("The disk is full");
      storage.writesLeft -= 1;
      storage.texts.set(key, value);
    },
    remove: (key) => storage.texts.delete(key),
    keys: () => [...storage.texts.keys()],
  };
  return storage;
}
