import assert from "node:assert/strict";
import { readdirSync, statSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";
import { test } from "node:test";
import { splitCatalogue } from "@mitron/domain/catalogue";
import type { CatalogueBundle } from "@mitron/domain/services";
import { buildCatalogue } from "./build";
import { readText, writeWhole } from "./files";
import * as inThisProcess from "./media/originals";
import { addFile, cookFile, scratchProject } from "./scratch-project";

const SYRUP = cookFile("Chauffez le @sucre{100%g}.\n> Image : chauffer, sirop caramel, casserole");

const paths = scratchProject({ "sirop.cook": SYRUP });
const catalogue = await buildCatalogue(paths, inThisProcess);
const index = join(paths.bundle, "index.ts");

test("the bundle loads each part of the catalogue", () => {
  const { bundle }: { bundle: CatalogueBundle } = createRequire(import.meta.url)(index);
  const parts = Object.entries(bundle.parts).map(([name, load]) => [name, load()]);
  assert.deepEqual(Object.fromEntries(parts), splitCatalogue(catalogue));
});

test("only the thumbnail and the cover are drawn, bundled and measured", () => {
  const keys = [catalogue.categories[0]?.coverImageKey, catalogue.recipes[0]?.thumbnailKey];
  assert.deepEqual(readdirSync(join(paths.bundle, "images")), keys);
  assert.deepEqual(Object.keys(catalogue.mediaSizes), keys);
});

test("building again leaves unchanged files alone", async () => {
  const before = statSync(index).mtimeMs;
  await buildCatalogue(paths, inThisProcess);
  assert.equal(statSync(index).mtimeMs, before);
});

test("a withdrawn recipe's thumbnail and bundled text are removed", async () => {
  writeWhole(join(paths.thumbnails, "ancienne-0123.webp"), "a picture");
  writeWhole(join(paths.bundle, "parts/recipes/ancienne.json"), "{}");

  await buildCatalogue(paths, inThisProcess);

  assert.deepEqual(readdirSync(paths.thumbnails), Object.keys(catalogue.mediaSizes));
  assert.deepEqual(readdirSync(join(paths.bundle, "parts/recipes")), ["sirop.json"]);
});

test("a fault leaves the last good output", async (context) => {
  addFile(paths, "sirop.cook", SYRUP.replace("@sucre", "@sucer"));
  context.after(() => addFile(paths, "sirop.cook", SYRUP));

  await assert.rejects(buildCatalogue(paths, inThisProcess), /unknown ingredient/);

  assert.deepEqual(JSON.parse(readText(paths.draftFile)), catalogue);
});
