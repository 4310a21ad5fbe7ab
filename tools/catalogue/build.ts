import type { Catalogue } from "@mitron/domain/catalogue";
import { assemble } from "./edition/assemble";
import { drawThumbnails, writeOutputs } from "./edition/outputs";
import type { RenderPool } from "./media/render-pool";
import type { Paths } from "./paths";

/** All that the app and the development server need. Full pictures wait for `npm run build`. */
export async function buildCatalogue(paths: Paths, pool: RenderPool): Promise<Catalogue> {
  const edition = await assemble(paths, pool.keyOf);
  await drawThumbnails(edition, paths, pool);
  return writeOutputs(edition, paths);
}
