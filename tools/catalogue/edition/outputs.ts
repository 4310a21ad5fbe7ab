import { statSync } from "node:fs";
import { join } from "node:path";
import type { Catalogue } from "@mitron/domain/catalogue";
import { prune, writeWhole } from "../files";
import { type RenderPool, renderMissing } from "../media/render-pool";
import type { Paths } from "../paths";
import type { Edition } from "./assemble";
import { writeBundle } from "./bundle";

/** Draws the thumbnails and covers that are missing. */
export async function drawThumbnails(
  edition: Edition,
  paths: Paths,
  pool: RenderPool,
): Promise<void> {
  const files = thumbnailFilesOf(edition.catalogue, paths);
  const orders = [...edition.originals].flatMap(([key, original]) => {
    const target = files.get(key);
    return target ? [{ original, target }] : [];
  });
  await renderMissing(orders, pool, "Thumbnails");
}

/** By key, the media that are kept in the repository: thumbnails, covers, videos and posters. */
export function committedFilesOf(edition: Edition, paths: Paths): Map<string, string> {
  const files = thumbnailFilesOf(edition.catalogue, paths);
  for (const [key, original] of edition.originals) {
    if (original.kind === "copy") files.set(key, original.file);
  }
  return files;
}

/** Writes the app's bundle and the development server's files. Returns the catalogue with sizes. */
export function writeOutputs(edition: Edition, paths: Paths): Catalogue {
  const committed = committedFilesOf(edition, paths);
  const sizes = [...edition.originals.keys()].sort().flatMap((key) => {
    const file = committed.get(key) ?? join(paths.media, key);
    const bytes = statSync(file, { throwIfNoEntry: false })?.size;
    return bytes ? [[key, bytes] as const] : [];
  });
  const catalogue = { ...edition.catalogue, mediaSizes: Object.fromEntries(sizes) };
  const images = new Map([...committed].filter(([key]) => key.endsWith(".webp")));

  writeWhole(paths.originalsFile, JSON.stringify(Object.fromEntries(edition.originals)));
  writeWhole(paths.draftFile, JSON.stringify(catalogue));
  writeBundle(catalogue, images, paths.bundle);
  prune(paths.thumbnails, [...committed.values()]);
  return catalogue;
}

function thumbnailFilesOf({ categories, recipes }: Catalogue, paths: Paths): Map<string, string> {
  const keys = [
    ...categories.map((category) => category.coverImageKey),
    ...recipes.map((recipe) => recipe.thumbnailKey),
  ];
  return new Map(keys.map((key) => [key, join(paths.thumbnails, key)]));
}
