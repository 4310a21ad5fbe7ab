import type { Catalogue } from "../catalogue";

/** The catalogue that ships inside the app. */
export interface CatalogueBundle {
  /** One loader for each name of `CatalogueParts`. */
  parts: Record<string, () => unknown>;
  /** By media key, a loader for the asset of each thumbnail, cover and poster. */
  images: Record<string, () => number>;
}

export interface CatalogueApi {
  /** Rejects after 5 s. */
  getVersion(): Promise<number>;
  /** Validated whole. Rejects after 60 s, or past 50 MB. */
  getCatalogue(): Promise<Catalogue>;
  mediaUrl(key: string): string;
}

/** The folder of downloaded media. */
export interface MediaFiles {
  /** Null unless the whole file is there. */
  uriOf(key: string): string | null;
  /** The keys of whole files only. */
  keys(): Promise<string[]>;
  /** Rejects, keeping nothing, unless the whole file arrives with the size expected, if one is. */
  download(
    file: { key: string; url: string; bytes: number | null },
    signal: AbortSignal,
  ): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Null when the phone does not say. */
  freeBytes(): number | null;
}
