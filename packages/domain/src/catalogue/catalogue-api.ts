import type { CatalogueApi } from "../services/catalogue";
import { catalogueVersionSchema } from "./catalogue";
import { parseCatalogue } from "./parse-catalogue";

const VERSION_LIMIT_MS = 5_000;
const CATALOGUE_LIMIT_MS = 60_000;
const MAX_MEGABYTES = 50;

export function createCatalogueApi(baseUrl: string): CatalogueApi {
  const root = baseUrl.trim().replace(/\/+$/, "");
  return {
    async getVersion() {
      const json = await fetchJson(`${root}/catalogue/version`, VERSION_LIMIT_MS);
      return catalogueVersionSchema.parse(json).version;
    },
    async getCatalogue() {
      return parseCatalogue(await fetchJson(`${root}/catalogue`, CATALOGUE_LIMIT_MS));
    },
    mediaUrl: (key) => `${root}/media/${key}`,
  };
}

/** Android's client has no time limit of its own, so this one runs until the body has been read. */
async function fetchJson(url: string, limitMs: number): Promise<unknown> {
  const request = new AbortController();
  const timeout = setTimeout(() => request.abort(), limitMs);
  try {
    const response = await fetch(url, { signal: request.signal });
    if (!response.ok || !response.body) throw new Error(`${url} answered ${response.status}`);
    checkSize(Number(response.headers.get("Content-Length")));
    return JSON.parse(await readText(response.body));
  } catch (error) {
    if (request.signal.aborted) throw new Error(`${url} took over ${limitMs / 1000} s`);
    // A refused body would otherwise go on downloading.
    request.abort();
    throw error;
  } finally {
    clearTimeout(timeout);
  }
}

/** Counts bytes as they arrive, since a compressed or chunked body does not announce its size. */
async function readText(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = "";
  let bytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    bytes += chunk.value.length;
    checkSize(bytes);
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

function checkSize(bytes: number): void {
  if (bytes > MAX_MEGABYTES * 1_000_000) throw new Error(`The answer is over ${MAX_MEGABYTES} MB`);
}
