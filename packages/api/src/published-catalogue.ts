import { createHash } from "node:crypto";
import { existsSync, readFileSync } from "node:fs";
import { brotliCompressSync, constants, gzipSync } from "node:zlib";
import { parseCatalogue } from "@mitron/domain/catalogue";

export type Encoding = "br" | "gzip" | "identity";

/** A catalogue ready to send: checked and compressed once, at start. */
export type PublishedCatalogue = {
  version: number;
  etag: string;
  bodies: Record<Encoding, Buffer<ArrayBuffer>>;
};

/** The two higher levels would add seconds to each start. */
const BROTLI_QUALITY = 9;

export function loadCatalogue(file: string): PublishedCatalogue {
  if (!existsSync(file)) throw new Error(`${file} is missing. Run "npm run build" first.`);
  const json = readFileSync(file);
  return {
    version: versionOf(json, file),
    // Weak, because the three encodings share it.
    etag: `W/"${createHash("sha256").update(json).digest("base64url")}"`,
    bodies: {
      br: brotliCompressSync(json, {
        params: { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY },
      }),
      gzip: gzipSync(json, { level: constants.Z_BEST_COMPRESSION }),
      identity: json,
    },
  };
}

function versionOf(json: Buffer, file: string): number {
  try {
    return parseCatalogue(JSON.parse(json.toString())).version;
  } catch (cause) {
    throw new Error(`${file} is not a valid catalogue. ${cause}`, { cause });
  }
}
