import assert from "node:assert/strict";
import { cpSync, readdirSync, readFileSync, statSync } from "node:fs";
import { dirname, join } from "node:path";
import { test } from "node:test";
import { mediaKeysOf } from "@mitron/domain/catalogue";
import sharp from "sharp";
import { readText } from "../catalogue/files";
import * as inThisProcess from "../catalogue/media/originals";
import { addFile, cookFile, scratchProject, setVersion } from "../catalogue/scratch-project";
import { publish } from "./publish";

const SYRUP = cookFile("Chauffez le @sucre{100%g}.\n> Image : chauffer, sirop caramel, casserole");

/** As a phone saves it: large, lying on its side, and with metadata. */
const photo = await sharp({ create: { width: 2400, height: 1200, channels: 3, background: "tan" } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();

const original = scratchProject({ "sirop.cook": SYRUP });
setVersion(original, 2);
const published = await publish(original, inThisProcess);

/** A project of the test's own, with version 2 already published. */
function publishedProject() {
  const paths = scratchProject({});
  cpSync(dirname(original.content), dirname(paths.content), { recursive: true });
  return paths;
}

test("every media file is published, with its exact size", () => {
  const sizes = mediaKeysOf(published).map((key) => [
    key,
    statSync(join(original.media, key)).size,
  ]);
  assert.deepEqual(
    JSON.parse(readText(original.publishedFile)).mediaSizes,
    Object.fromEntries(sizes),
  );
});

test("publishing the same content again redraws nothing", async () => {
  const paths = publishedProject();
  const dates = () =>
    readdirSync(paths.media).map((key) => statSync(join(paths.media, key)).mtimeMs);
  const before = dates();

  await publish(paths, inThisProcess);

  assert.deepEqual(dates(), before);
});

for (const version of [1, 2]) {
  test(`a change under version ${version} is refused before anything is drawn`, async () => {
    const paths = publishedProject();
    setVersion(paths, version);
    addFile(paths, "sirop.jpg", photo);

    await assert.rejects(publish(paths, inThisProcess), /Set "version: 3"/);

    assert.deepEqual(readdirSync(paths.media), readdirSync(original.media));
  });
}

test("a new version keeps the media that older phones ask for", async () => {
  const paths = publishedProject();
  setVersion(paths, 3);
  addFile(paths, "sirop.jpg", photo);

  const next = await publish(paths, inThisProcess);

  assert.notEqual(next.recipes[0]?.heroImageKey, published.recipes[0]?.heroImageKey);
  assert.deepEqual(
    new Set(readdirSync(paths.media)),
    new Set([published, next].flatMap(mediaKeysOf)),
  );
});

test("a step's photo is published upright, resized and without metadata", async () => {
  const paths = publishedProject();
  setVersion(paths, 3);
  addFile(paths, "Sirop.1.JPG", photo);

  const key = (await publish(paths, inThisProcess)).recipes[0]?.steps[1]?.mediaKeys[0] ?? "";

  const { width, height, exif } = await sharp(readFileSync(join(paths.media, key))).metadata();
  assert.deepEqual({ width, height, exif }, { width: 1080, height: 2160, exif: undefined });
});

test("an unreadable photo leaves the published catalogue as it was", async () => {
  const paths = publishedProject();
  setVersion(paths, 3);
  addFile(paths, "sirop.1.jpg", "not a photo");

  await assert.rejects(publish(paths, inThisProcess), /unsupported image format/);

  assert.equal(readText(paths.publishedFile), readText(original.publishedFile));
});
