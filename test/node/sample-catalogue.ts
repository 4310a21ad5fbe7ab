import type { Catalogue } from "@mitron/domain/catalogue";
import { buildSearchIndex } from "@mitron/domain/search";
import { aRecipe, pantry } from "../support/builders";

/** Valid unless `fields` makes it otherwise. Its search index follows its recipes. */
export function aCatalogue(fields: Partial<Catalogue> = {}): Catalogue {
  const { recipes = [aRecipe()] } = fields;
  return {
    version: 12,
    categories: [
      { id: "mignardises", name: "Mignardises", sortOrder: 0, coverImageKey: "cover.webp" },
    ],
    ingredients: pantry,
    recipes,
    techniques: [],
    utensils: [],
    searchIndex: buildSearchIndex(recipes, pantry),
    mediaSizes: {},
    ...fields,
  };
}
