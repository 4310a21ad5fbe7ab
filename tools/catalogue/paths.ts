import { join } from "node:path";
import { fileURLToPath } from "node:url";

export type Paths = {
  content: string;
  recipes: string;
  /** Committed: thumbnails and covers. */
  thumbnails: string;
  /** Committed: technique videos and their posters. */
  videos: string;
  /** Committed: the key of each drawing, so that a fresh clone need not work them out. */
  keysFile: string;
  bundle: string;
  /** For the development server: the catalogue, what its media are made from, and those drawn. */
  draftFile: string;
  originalsFile: string;
  draftMedia: string;
  /** For the production server. */
  publishedFile: string;
  media: string;
};

export function pathsUnder(root: string): Paths {
  return {
    content: join(root, "content"),
    recipes: join(root, "content/recipes"),
    thumbnails: join(root, "content/media/thumbnails"),
    videos: join(root, "content/media/videos"),
    bundle: join(root, "apps/expo/bundled"),
    keysFile: join(root, "content/media/drawing-keys.json"),
    draftFile: join(root, ".cache/catalogue.json"),
    originalsFile: join(root, ".cache/originals.json"),
    draftMedia: join(root, ".cache/media"),
    publishedFile: join(root, "dist/catalogue.json"),
    media: join(root, "dist/media"),
  };
}

export const PROJECT_PATHS = pathsUnder(fileURLToPath(new URL("../..", import.meta.url)));
