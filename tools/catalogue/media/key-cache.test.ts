import assert from "node:assert/strict";
import { test } from "node:test";
import { readText, writeWhole } from "../files";
import { scratchProject } from "../scratch-project";
import { cacheKeys } from "./key-cache";
import type { Original } from "./originals";

const drawing: Original = {
  kind: "drawing",
  picture: { kind: "cover", categoryId: "cremes" },
  width: 480,
};

async function savedWithOldKey(original: Original) {
  const { keysFile } = scratchProject({});
  const cache = cacheKeys(async () => "old.webp", keysFile);
  await cache.keyOf(original);
  cache.save();
  return keysFile;
}

const keyInNextRun = (original: Original, file: string) =>
  cacheKeys(async () => "new.webp", file).keyOf(original);

test("a drawing's key is remembered from one run to the next", async () => {
  assert.equal(await keyInNextRun(drawing, await savedWithOldKey(drawing)), "old.webp");
});

test("keys saved by other drawing code are forgotten", async () => {
  const file = await savedWithOldKey(drawing);
  writeWhole(file, JSON.stringify({ ...JSON.parse(readText(file)), codeHash: "other" }));
  assert.equal(await keyInNextRun(drawing, file), "new.webp");
});

test("a photo's key is never remembered, since its file may be replaced", async () => {
  const photo: Original = { kind: "photo", file: "creme.jpg", width: 1080 };
  assert.equal(await keyInNextRun(photo, await savedWithOldKey(photo)), "new.webp");
});
