import { type Catalogue, parseCatalogue } from "@mitron/domain/catalogue";
import { buildSearchIndex } from "@mitron/domain/search";
import { collectFaults } from "../faults";
import { cacheKeys, type KeyOf } from "../media/key-cache";
import { createMediaPlan } from "../media/media-plan";
import type { Original } from "../media/originals";
import type { Paths } from "../paths";
import { readContent } from "../reading/content";
import { toRecipeRow } from "./recipe-row";

/** A catalogue with no media sizes yet, and what each of its media keys is to be made from. */
export type Edition = { catalogue: Catalogue; originals: Map<string, Original> };

/** Reads and checks all the content. It touches no output, so a fault leaves the last good one. */
export async function assemble(paths: Paths, keyOf: KeyOf): Promise<Edition> {
  const { tables, recipes: sources } = collectFaults((report) => readContent(paths, report));
  const keys = cacheKeys(keyOf, paths.keysFile);
  const media = createMediaPlan(paths, keys.keyOf);

  const recipes = await Promise.all(sources.map((source) => toRecipeRow(source, tables, media)));
  const categories = [...tables.categories].map(async ([id, name], sortOrder) => ({
    id,
    name,
    sortOrder,
    coverImageKey: await media.cover(id),
  }));
  const techniques = tables.techniques.rows.map(async (technique) => ({
    ...technique,
    video: await media.lesson(technique.id),
  }));

  const catalogue = parseCatalogue({
    version: tables.version,
    categories: await Promise.all(categories),
    ingredients: tables.ingredients.rows,
    recipes,
    techniques: await Promise.all(techniques),
    utensils: tables.utensils.rows,
    searchIndex: buildSearchIndex(recipes, tables.ingredients.rows),
    mediaSizes: {},
  } satisfies Catalogue);
  keys.save();
  return { catalogue, originals: media.originals };
}
