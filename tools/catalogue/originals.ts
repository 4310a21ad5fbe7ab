import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import { drawPicture } from "../illustrations/draw";
import type { Picture } from "../illustrations/picture";
import type { RenderJob } from "./render";

/** What a media file is made from. */
export type Original =
  { kind: "drawing"; picture: Picture; width: number } | Exclude<RenderJob, { kind: "svg" }>;

const HASH_LENGTH = 12;

export async function toRenderJob(original: Original): Promise<RenderJob> {
  if (original.kind !== "drawing") return original;
  return { kind: "svg", svg: await drawPicture(original.picture), width: original.width };
}

/** Known before the slow part, rendering, and different whenever the result would be. */
export function keyOf(job: RenderJob): string {
  const hash = createHash("sha256")
    .update(job.kind === "svg" ? job.svg : readFileSync(job.file))
    .update("width" in job ? String(job.width) : job.kind)
    .digest("hex");
  const isVideo = job.kind === "film" || (job.kind === "copy" && job.file.endsWith(".mp4"));
  return `${hash.slice(0, HASH_LENGTH)}.${isVideo ? "mp4" : "webp"}`;
}
