import { createCatalogueApi } from "@mitron/domain/catalogue";
import type { CatalogueApi, MediaFiles } from "@mitron/domain/services";
import { isSet } from "./conditions";

const UNREACHABLE = "data:,";

const server = createCatalogueApi(
  process.env.EXPO_PUBLIC_CATALOGUE_URL ?? `http://${location.hostname}:4310`,
);
const nowhere = createCatalogueApi(UNREACHABLE);

const current = (): CatalogueApi => (isSet("offline") ? nowhere : server);

/** The real server, behind the panel's offline switch. */
export const catalogueApi: CatalogueApi = {
  getVersion: () => current().getVersion(),
  getCatalogue: () => current().getCatalogue(),
  mediaUrl: (key) => current().mediaUrl(key),
};

const downloads = new Map<string, string>();

/** Kept in memory, so a reload forgets them. */
export const mediaFiles: MediaFiles = {
  uriOf: (key) => downloads.get(key) ?? null,
  keys: async () => [...downloads.keys()],
  freeBytes: () => (isSet("diskFull") ? 0 : null),
  async download({ key, url }, signal) {
    const response = await fetch(url, { signal });
    if (!response.ok || isSet("offline")) throw new Error(`${key} could not be fetched`);
    downloads.set(key, URL.createObjectURL(await response.blob()));
  },
  async remove(keys) {
    for (const key of keys) downloads.delete(key);
  },
};
