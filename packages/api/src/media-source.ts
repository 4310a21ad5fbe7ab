import { stat } from "node:fs/promises";
import { join } from "node:path";

type StoredFile = { path: string; bytes: number };

/** Finds the file of a well-formed media key, or null when there is none. */
export type MediaSource = (key: string) => Promise<StoredFile | null>;

export function mediaFolder(folder: string): MediaSource {
  return async (key) => {
    const path = join(folder, key);
    try {
      const found = await stat(path);
      return found.isFile() && found.size > 0 ? { path, bytes: found.size } : null;
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
      throw error;
    }
  };
}
