import type { MediaFiles } from "@mitron/domain/services";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { deleteIfPresent } from "./delete-if-present";

const STALL_LIMIT_MS = 20_000;

export function createMediaFiles(): MediaFiles {
  // An iPhone would copy its documents to iCloud. Android's backup rules name this folder.
  const folder = new Directory(Platform.OS === "ios" ? Paths.cache : Paths.document, "media");
  // Android writes straight to the destination, and leaves a cut-off file when it fails.
  const unfinished = new Directory(folder, "unfinished");
  let downloads = 0;

  function createPart(key: string): File {
    // Whatever is there before the first download was left by an app that was killed.
    if (downloads === 0) deleteIfPresent(unfinished);
    unfinished.create({ intermediates: true, idempotent: true });
    // Cooking mode and the full download may fetch one key at the same time.
    downloads += 1;
    return new File(unfinished, `${key}.${downloads}.part`);
  }

  return {
    uriOf(key) {
      const file = new File(folder, key);
      return file.exists ? file.uri : null;
    },

    async keys() {
      if (!folder.exists) return [];
      return folder.list().flatMap((entry) => (entry instanceof File ? [entry.name] : []));
    },

    async download({ key, url, bytes }, signal) {
      const part = createPart(key);
      try {
        await transfer(url, part, signal);
        // Any 2xx body is saved, even a Wi-Fi login page.
        if (bytes !== null && part.size !== bytes) {
          throw new Error(`${key} arrived with ${part.size} bytes instead of ${bytes}`);
        }
        await part.move(new File(folder, key), { overwrite: true });
      } catch (error) {
        deleteIfPresent(part);
        throw error;
      }
    },

    async remove(keys) {
      for (const key of keys) deleteIfPresent(new File(folder, key));
    },

    // Null on some iPhones, whatever its type says.
    freeBytes: () => Paths.availableDiskSpace ?? null,
  };
}

/** The library has no time limit, so this aborts once no byte has come for a while. */
async function transfer(url: string, destination: File, signal: AbortSignal): Promise<void> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let stall = setTimeout(abort, STALL_LIMIT_MS);
  signal.addEventListener("abort", abort);
  if (signal.aborted) abort();

  try {
    await File.downloadFileAsync(url, destination, {
      signal: controller.signal,
      onProgress() {
        clearTimeout(stall);
        stall = setTimeout(abort, STALL_LIMIT_MS);
      },
    });
    // The native side can miss an abort that comes just after the start.
    if (signal.aborted) throw new Error("The download was cancelled");
  } finally {
    clearTimeout(stall);
    signal.removeEventListener("abort", abort);
  }
}
