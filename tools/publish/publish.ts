import { existsSync } from "node:fs";
import { join } from "node:path";
import { isDeepStrictEqual } from "node:util";
import { type Catalogue, catalogueVersionSchema } from "@mitron/domain/catalogue";
import { assemble, type Edition } from "../catalogue/edition/assemble";
import { committedFilesOf, drawThumbnails, writeOutputs } from "../catalogue/edition/outputs";
import { Fault } from "../catalogue/faults";
import { readText, shown, writeWhole } from "../catalogue/files";
import type { Original } from "../catalogue/media/originals";
import { type RenderPool, renderMissing } from "../catalogue/media/render-pool";
import type { Paths } from "../catalogue/paths";

/** Fills the folder that the server reads. Earlier media stay, for phones that have not updated. */
export async function publish(paths: Paths, pool: RenderPool): Promise<Catalogue> {
  const edition = await assemble(paths, pool.keyOf);
  checkVersion(edition.catalogue, paths.publishedFile);

  await drawThumbnails(edition, paths, pool);
  await drawMedia(edition, paths, pool);

  // Last, so that a published catalogue never names a file that is not there.
  const catalogue = writeOutputs(edition, paths);
  writeWhole(paths.publishedFile, JSON.stringify(catalogue));
  return catalogue;
}

/** Phones fetch only a higher version, so a change under any other would never reach them. */
function checkVersion(catalogue: Catalogue, publishedFile: string): void {
  if (!existsSync(publishedFile)) return;
  const published = readPublished(publishedFile);
  if (catalogue.version > published.version) return;

  const asJson: unknown = JSON.parse(JSON.stringify(catalogue));
  if (isDeepStrictEqual(asJson, { ...published, mediaSizes: catalogue.mediaSizes })) return;
  throw new Fault(
    `The content differs from version ${published.version} in ${shown(publishedFile)}. ` +
      `Set "version: ${published.version + 1}" in content/catalogue.yaml.`,
  );
}

/** Only its version is checked: an earlier edition may have had other fields. */
function readPublished(file: string): { version: number } {
  try {
    return catalogueVersionSchema.loose().parse(JSON.parse(readText(file)));
  } catch {
    throw new Fault(`${shown(file)} is not a catalogue. Restore the published one, or delete it.`);
  }
}

async function drawMedia(edition: Edition, paths: Paths, pool: RenderPool): Promise<void> {
  const committed = committedFilesOf(edition, paths);
  const orders = [...edition.originals].map(([key, source]) => {
    const file = committed.get(key);
    const original: Original = file ? { kind: "copy", file } : source;
    return { original, target: join(paths.media, key) };
  });
  await renderMissing(orders, pool, "Media");
}
