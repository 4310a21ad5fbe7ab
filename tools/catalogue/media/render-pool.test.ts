import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { scratchProject } from "../scratch-project";
import { keyOf, type Original } from "./originals";
import { withRenderPool } from "./render-pool";

test("another process gives a drawing the same key", async () => {
  const cover: Original = {
    kind: "drawing",
    picture: { kind: "cover", categoryId: "cremes" },
    width: 480,
  };
  assert.equal(await withRenderPool((pool) => pool.keyOf(cover)), await keyOf(cover));
});

test("a file that cannot be rendered is named", async () => {
  const paths = scratchProject({ "creme.jpg": "not a photo" });
  const original: Original = {
    kind: "photo",
    file: join(paths.recipes, "cremes/creme.jpg"),
    width: 1080,
  };
  const rendering = withRenderPool((pool) =>
    pool.render({ original, target: join(paths.media, "creme.webp") }),
  );
  await assert.rejects(rendering, /creme\.jpg: .*unsupported image format/);
});
