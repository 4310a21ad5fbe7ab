import { randomUUID } from "node:crypto";
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { dirname, join, relative } from "node:path";

/** TextDecoder drops the byte-order mark, which would hide a recipe's front matter. */
export function readText(file: string): string {
  return new TextDecoder().decode(readFileSync(file)).normalize("NFC").replace(/\r\n?/g, "\n");
}

/** A path as a message shows it. */
export function shown(file: string): string {
  return relative(process.cwd(), file);
}

/** Readers never see part of a file, and watchers are not woken for an unchanged one. */
export function writeWhole(file: string, content: string | Uint8Array): void {
  const bytes = typeof content === "string" ? Buffer.from(content) : content;
  if (existsSync(file) && readFileSync(file).equals(bytes)) return;

  mkdirSync(dirname(file), { recursive: true });
  const partial = join(dirname(file), `.${randomUUID()}.partial`);
  try {
    writeFileSync(partial, bytes);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
}

/** Deletes the built files under `folder` that are not among `wanted`. */
export function prune(folder: string, wanted: string[]): void {
  const kept = new Set(wanted);
  for (const path of readdirSync(folder, { recursive: true, encoding: "utf8" })) {
    const file = join(folder, path);
    if (/\.(json|webp)$/.test(file) && !kept.has(file)) rmSync(file, { force: true });
  }
}
