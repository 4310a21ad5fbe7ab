import { readFileSync } from "node:fs";
import { join } from "node:path";
import { type Catalogue, splitCatalogue } from "@mitron/domain/catalogue";
import { prune, writeWhole } from "../files";

/** Writes the catalogue that ships inside the app. `images` gives each image's file by its key. */
export function writeBundle(
  catalogue: Catalogue,
  images: Map<string, string>,
  folder: string,
): void {
  const parts = splitCatalogue(catalogue);
  const files = new Map<string, string | Buffer>();
  for (const [name, part] of Object.entries(parts)) files.set(partPath(name), JSON.stringify(part));
  for (const [key, file] of images) files.set(imagePath(key), readFileSync(file));
  // Last, so that a running bundler never meets a `require` of a file that is not there yet.
  files.set("index.ts", indexModule(Object.keys(parts), [...images.keys()]));

  for (const [path, content] of files) writeWhole(join(folder, path), content);
  const written = [...files.keys()].map((path) => join(folder, path));
  prune(folder, written);
}

function indexModule(partNames: string[], imageKeys: string[]): string {
  const loader = (name: string, path: string) => `    "${name}": () => require("./${path}"),`;
  return `// Written by \`npm run catalogue\`. Do not edit.
import type { CatalogueBundle } from "@mitron/domain/services";

export const bundle: CatalogueBundle = {
  parts: {
${partNames.map((name) => loader(name, partPath(name))).join("\n")}
  },
  images: {
${imageKeys.map((key) => loader(key, imagePath(key))).join("\n")}
  },
};
`;
}

function partPath(name: string): string {
  return `parts/${name}.json`;
}

function imagePath(key: string): string {
  return `images/${key}`;
}
