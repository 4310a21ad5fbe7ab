import { join } from "node:path";
import { fileURLToPath } from "node:url";

export type Folders = {
  content: string;
  recipes: string;
  /** Committed: thumbnails and covers. */
  thumbnails: string;
  /** Committed: technique videos and their posters. */
  videos: string;
  cache: string;
  bundle: string;
  dist: string;
  media: string;
};

export function foldersUnder(root: string): Folders {
  return {
    content: join(root, "content"),
    recipes: join(root, "content/recipes"),
    thumbnails: join(root, "content/media/thumbnails"),
    videos: join(root, "content/media/videos"),
    cache: join(root, ".cache"),
    bundle: join(root, "apps/expo/bundled"),
    dist: join(root, "dist"),
    media: join(root, "dist/media"),
  };
}

export const PROJECT_FOLDERS = foldersUnder(fileURLToPath(new URL("../..", import.meta.url)));
