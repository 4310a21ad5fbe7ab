import { createHash } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { readText, writeWhole } from "../files";
import type { Original } from "./originals";

export type KeyOf = (original: Original) => Promise<string>;

type Saved = { codeHash: string; keys: Record<string, string> };

const DRAWING_CODE = fileURLToPath(new URL("../../illustrations", import.meta.url));

/**
 * A drawing's key takes its whole SVG to work out, and there are thousands. They are kept in `file`,
 * which is committed, for as long as the drawing code stays the same.
 */
export function cacheKeys(keyOf: KeyOf, file: string): { keyOf: KeyOf; save(): void } {
  const current: Saved = { codeHash: hashDrawingCode(), keys: {} };
  const saved: Saved | null = existsSync(file) ? JSON.parse(readText(file)) : null;
  const known = saved?.codeHash === current.codeHash ? saved.keys : {};
  return {
    async keyOf(original) {
      if (original.kind !== "drawing") return keyOf(original);
      const description = shortHash(JSON.stringify(original));
      const key = known[description] ?? (await keyOf(original));
      current.keys[description] = key;
      return key;
    },
    save() {
      const keys = Object.fromEntries(Object.entries(current.keys).sort());
      writeWhole(file, `${JSON.stringify({ ...current, keys }, null, 2)}\n`);
    },
  };
}

function hashDrawingCode(): string {
  const sources = readdirSync(DRAWING_CODE, { recursive: true, encoding: "utf8" }).filter((file) =>
    /(?<!\.test)\.tsx?$/.test(file),
  );
  return shortHash(
    sources
      .map((file) => shortHash(readText(join(DRAWING_CODE, file))))
      .sort()
      .join(),
  );
}

function shortHash(text: string): string {
  return createHash("sha256").update(text).digest("hex").slice(0, 16);
}
