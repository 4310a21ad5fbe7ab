const DOWNLOAD_MS = 1000;

/** Each download takes a second, and fails while the server is in trouble. */
export function createFakeMediaFiles(server) {
  const files = {
    present: new Set(),
    requested: [],
    free: null,
    uriOf: (key) => (files.present.has(key) ? `file:///media/${key}` : null),
    keys: async () => [...files.present],
    freeBytes: () => files.free,
    async download({ key }, signal) {
      files.requested.push(key);
      await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_MS));
      if (signal.aborted || server.trouble) throw new Error(`${key} did not arrive`);
      files.present.add(key);
    },
    async remove(keys) {
      for (const key of keys) files.present.delete(key);
    },
  };
  return files;
}
