import { readFileSync } from "node:fs";
import { relative } from "node:path";

/** TextDecoder drops the byte-order mark, which would hide a recipe's front matter. */
export function readText(file: string): string {
  return new TextDecoder().decode(readFileSync(file)).normalize("NFC").replace(/\r\n?/g, "\n");
}

/** A path as a message shows it. */
export function shown(file: string): string {
  return relative(process.cwd(), file);
}
