import type { Directory, File } from "expo-file-system";

/** The library's `delete` throws when there is nothing to delete. */
export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
