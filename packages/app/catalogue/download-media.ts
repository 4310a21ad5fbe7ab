import type { MediaFile } from "@mitron/domain/catalogue";
import type { CatalogueApi, MediaFiles } from "@mitron/domain/services";

/** Stands in for the size of a picture that has not been drawn yet. */
const TYPICAL_PICTURE_BYTES = 30_000;

/** The download must leave the phone enough room to go on saving notes. */
const SPARE_BYTES = 50_000_000;

export type MediaStock = { missingBytes: number; totalBytes: number };

type Inventory = MediaStock & { missing: MediaFile[] };

export type DownloadOutcome = "complete" | "no-space" | "failed";

type Download = {
  catalogueApi: CatalogueApi;
  mediaFiles: MediaFiles;
  signal: AbortSignal;
  onProgress(stock: MediaStock): void;
};

export async function takeStock(files: MediaFile[], mediaFiles: MediaFiles): Promise<Inventory> {
  const present = new Set(await mediaFiles.keys());
  const missing = files.filter(({ key }) => !present.has(key));
  return { missing, missingBytes: sizeOf(missing), totalBytes: sizeOf(files) };
}

/** Fetches what is missing, one file at a time, and stops at the first failure. */
export async function downloadMedia(
  files: MediaFile[],
  download: Download,
): Promise<DownloadOutcome> {
  const { catalogueApi, mediaFiles } = download;
  try {
    await removeOthers(files, mediaFiles);
    const stock = await takeStock(await withExactSizes(files, catalogueApi), mediaFiles);
    const freeBytes = mediaFiles.freeBytes() ?? Number.POSITIVE_INFINITY;
    if (freeBytes < stock.missingBytes + SPARE_BYTES) return "no-space";
    await fetchMissing(stock, download);
    return "complete";
  } catch {
    return "failed";
  }
}

async function fetchMissing(
  { missing, missingBytes, totalBytes }: Inventory,
  download: Download,
): Promise<void> {
  const { catalogueApi, mediaFiles, signal, onProgress } = download;
  let bytesLeft = missingBytes;
  for (const file of missing) {
    await mediaFiles.download({ ...file, url: catalogueApi.mediaUrl(file.key) }, signal);
    bytesLeft -= sizeOf([file]);
    onProgress({ missingBytes: bytesLeft, totalBytes });
  }
}

/** An app bundled before its pictures were drawn lacks their sizes, which prove a file whole. */
async function withExactSizes(
  files: MediaFile[],
  catalogueApi: CatalogueApi,
): Promise<MediaFile[]> {
  if (files.every(({ bytes }) => bytes !== null)) return files;
  const { mediaSizes } = await catalogueApi.getCatalogue();
  return files.map(({ key, bytes }) => ({ key, bytes: mediaSizes[key] ?? bytes }));
}

async function removeOthers(files: MediaFile[], mediaFiles: MediaFiles): Promise<void> {
  const wanted = new Set(files.map(({ key }) => key));
  await mediaFiles.remove((await mediaFiles.keys()).filter((key) => !wanted.has(key)));
}

function sizeOf(files: MediaFile[]): number {
  return files.reduce((total, { bytes }) => total + (bytes ?? TYPICAL_PICTURE_BYTES), 0);
}
