import { type Catalogue, type CatalogueParts, splitCatalogue } from "@mitron/domain/catalogue";
import type { CatalogueBundle, KeyValueStore } from "@mitron/domain/services";
import { z } from "zod";

/** One catalogue, whose parts are read as they are needed. It was validated before it got here. */
export type Shelf = { read<Name extends keyof CatalogueParts>(name: Name): CatalogueParts[Name] };

const MANIFEST_KEY = "manifest";

/** Raise this when `CatalogueParts` changes shape, so that a stored catalogue is fetched anew. */
const PARTS_FORMAT = 1;

const manifestSchema = z.object({
  format: z.literal(PARTS_FORMAT),
  version: z.int(),
  partCount: z.int(),
});

export function openNewestShelf(bundle: CatalogueBundle, store: KeyValueStore): Shelf {
  const bundled = bundledShelf(bundle);
  const version = storedVersion(store);
  return version !== null && version > bundled.read("overview").version
    ? storedShelf(store, version)
    : bundled;
}

/** The manifest is written last, so a kill or a full disk leaves the previous catalogue in use. */
export function storeCatalogue(store: KeyValueStore, catalogue: Catalogue): Shelf {
  const { version } = catalogue;
  const parts = Object.entries(splitCatalogue(catalogue));
  try {
    for (const [name, part] of parts) store.set(partKey(version, name), JSON.stringify(part));
    store.set(
      MANIFEST_KEY,
      JSON.stringify({ format: PARTS_FORMAT, version, partCount: parts.length }),
    );
  } finally {
    removeUnusedParts(store);
  }
  return storedShelf(store, version);
}

function bundledShelf(bundle: CatalogueBundle): Shelf {
  return { read: (name) => bundle.parts[name]?.() as CatalogueParts[typeof name] };
}

function storedShelf(store: KeyValueStore, version: number): Shelf {
  return { read: (name) => JSON.parse(store.get(partKey(version, name)) ?? "") };
}

/** Null unless every part is there: a store that recovered from damage may have lost some. */
function storedVersion(store: KeyValueStore): number | null {
  try {
    const { version, partCount } = manifestSchema.parse(JSON.parse(store.get(MANIFEST_KEY) ?? ""));
    return keysOfVersion(store, version).length >= partCount ? version : null;
  } catch {
    return null;
  }
}

function removeUnusedParts(store: KeyValueStore): void {
  const version = storedVersion(store);
  const used = new Set(version === null ? [] : [MANIFEST_KEY, ...keysOfVersion(store, version)]);
  for (const key of store.keys()) {
    if (!used.has(key)) store.remove(key);
  }
}

function keysOfVersion(store: KeyValueStore, version: number): string[] {
  const prefix = partKey(version, "");
  return store.keys().filter((key) => key.startsWith(prefix));
}

function partKey(version: number, name: string): string {
  return `${version}/${name}`;
}
