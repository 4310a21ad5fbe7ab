import { createHash } from "node:crypto";
import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { drawPicture } from "../../illustrations/draw";
import type { Picture } from "../../illustrations/picture";
import { rasterise } from "../../illustrations/rasterise";
import { writeWhole } from "../files";
import { transcode } from "../film";

/** What a media file is made from. */
export type Original =
  | { kind: "drawing"; picture: Picture; width: number }
  | { kind: "photo"; file: string; width: number }
  | { kind: "film"; file: string }
  | { kind: "copy"; file: string };

export type Order = { original: Original; target: string };

const HASH_LENGTH = 12;

/** Known before the slow part, rendering, and different whenever the result would be. */
export async function keyOf(original: Original): Promise<string> {
  const content =
    original.kind === "drawing" ? drawPicture(original.picture) : readFile(original.file);
  const hash = createHash("sha256")
    .update(await content)
    .update("width" in original ? String(original.width) : original.kind)
    .digest("hex");
  return `${hash.slice(0, HASH_LENGTH)}.${isVideo(original) ? "mp4" : "webp"}`;
}

export async function render({ original, target }: Order): Promise<void> {
  writeWhole(target, await bytesOf(original));
}

function isVideo(original: Original): boolean {
  return original.kind === "film" || (original.kind === "copy" && original.file.endsWith(".mp4"));
}

async function bytesOf(original: Original): Promise<Buffer> {
  switch (original.kind) {
    case "drawing":
      return rasterise(await drawPicture(original.picture), original.width);
    case "photo":
      // sharp writes no metadata unless asked, so the camera's position is left behind.
      return sharp(original.file)
        .autoOrient()
        .resize({ width: original.width, withoutEnlargement: true })
        .webp()
        .toBuffer();
    case "film":
      return transcode(original.file);
    case "copy":
      return readFile(original.file);
  }
}
