import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { readText, writeWhole } from "./files";
import type { Original } from "./originals";

export type KeyOf = (original: Original) => Promise<string>;

type Saved = { codeHash: string; keys: Record<string, string> };

const DRAWING_CODE = fileURLToPath(new URL("../illustrations", import.meta.url));
const LOCKFILE = fileURLToPath(new URL("../../package-lock.json", import.meta.url));

/**
 * A drawing's key takes its whole SVG to work out, and there are thousands. They are kept in `file`
 * for as long as the drawing code and its libraries stay the same.
 */
export function cacheKeys(keyOf: KeyOf, file: string): { keyOf: KeyOf; save(): void } {
  const current: Saved = { codeHash: hashDrawingCode(), keys: {} };
  const saved: Saved | null = existsSync(file) ? JSON.parse(readText(file)) : null;
  const known = saved?.codeHash === current.codeHash ? saved.keys : {};
  return {
    async keyOf(original) {
      if (original.kind !== "drawing") return keyOf(original);
      const description = JSON.stringify(original);
      const key = known[description] ?? (await keyOf(original));
      current.keys[description] = key;
      return key;
    },
    save: () => writeWhole(file, JSON.stringify(current)),
  };
}

function hashDrawingCode(): string {
  const sources = readdirSync(DRAWING_CODE, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const hash = createHash("sha256");
  for (const file of [...sources.sort(), LOCKFILE].filter(existsSync))
    hash.update(file).update(readFileSync(file));
  return hash.digest("hex");
}
