import type { Catalogue } from "@mitron/domain/catalogue";
import { assemble } from "./assemble";
import { drawThumbnails, writeOutputs } from "./outputs";
import type { Paths } from "./paths";

/** All that the app and the development server need. Full pictures wait for `npm run build`. */
export async function buildCatalogue(paths: Paths): Promise<Catalogue> {
  const edition = await assemble(paths);
  await drawThumbnails(edition, paths);
  return writeOutputs(edition, paths);
}
