import type { Recipe } from "@mitron/domain/catalogue";
import { atom } from "jotai";
import { openNewestShelf, type Shelf, storeCatalogue } from "../catalogue/shelf";
import { servicesAtom } from "./services";

const updatedShelfAtom = atom<Shelf | null>(null);

export const shelfAtom = atom((get): Shelf => {
  const { bundle, catalogueStorage } = get(servicesAtom);
  return get(updatedShelfAtom) ?? openNewestShelf(bundle, catalogueStorage);
});

export const overviewAtom = atom((get) => get(shelfAtom).read("overview"));
export const searchIndexAtom = atom((get) => get(shelfAtom).read("search"));
export const lessonsAtom = atom((get) => get(shelfAtom).read("lessons"));
export const utensilsAtom = atom((get) => get(shelfAtom).read("utensils"));
export const baseUsesAtom = atom((get) => get(shelfAtom).read("uses"));
export const mediaListAtom = atom((get) => get(shelfAtom).read("media"));

export const summariesByIdAtom = atom((get) => byId(get(overviewAtom).recipes));
export const categoriesByIdAtom = atom((get) => byId(get(overviewAtom).categories));
export const lessonsByIdAtom = atom((get) => byId(get(lessonsAtom)));
export const ingredientsByIdAtom = atom((get) => byId(get(shelfAtom).read("ingredients")));

/** Loads a recipe's steps. Null for one that is not in the catalogue. */
export const findRecipeAtom = atom((get) => {
  const shelf = get(shelfAtom);
  const summaries = get(summariesByIdAtom);
  return (id: string): Recipe | null => (summaries.has(id) ? shelf.read(`recipes/${id}`) : null);
});

export const updateCatalogueAtom = atom(null, async (get, set): Promise<void> => {
  const { catalogueApi, catalogueStorage } = get(servicesAtom);
  if (!catalogueApi) return;

  const isNewer = (version: number): boolean => version > get(overviewAtom).version;
  try {
    if (!isNewer(await catalogueApi.getVersion())) return;
    const catalogue = await catalogueApi.getCatalogue();
    // A cache in front of the server may still hold an older body.
    if (isNewer(catalogue.version))
      set(updatedShelfAtom, storeCatalogue(catalogueStorage, catalogue));
  } catch (error) {
    // The baker sees nothing, so the log is a developer's only clue.
    console.info("The catalogue was not updated:", String(error));
  }
});

function byId<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
