import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { transcode } from "./film";
import { scratchProject } from "./scratch-project";

const skip = spawnSync("ffmpeg", ["-version"]).error && "ffmpeg is not installed";

function aFilm() {
  const file = join(scratchProject({}).content, "film.mov");
  const source = ["-f", "lavfi", "-i", "testsrc=duration=0.2:size=64x48"];
  execFileSync("ffmpeg", ["-v", "error", ...source, "-metadata", "comment=chez moi", file]);
  return file;
}

test("a real video loses its metadata", { skip }, async () => {
  const film = aFilm();
  assert(readFileSync(film).includes("chez moi"));
  assert(!(await transcode(film)).includes("chez moi"));
});

test("a real video has its index first, so that it plays while it downloads", {
  skip,
}, async () => {
  const video = await transcode(aFilm());
  assert.match(video.toString("latin1"), /moov.*mdat/s);
});
