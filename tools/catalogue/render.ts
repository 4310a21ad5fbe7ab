import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import sharp from "sharp";
import { rasterise } from "../illustrations/rasterise";
import { writeWhole } from "./files";

export type RenderJob =
  | { kind: "svg"; svg: string; width: number }
  | { kind: "photo"; file: string; width: number }
  | { kind: "film"; file: string }
  | { kind: "copy"; file: string };

/** H.264 that iOS streams: at most 1080 wide, even sides, the index first, and no metadata. */
const FILM_OPTIONS = [
  ["-map_metadata", "-1"],
  ["-vf", "scale='2*trunc(min(1080,iw)/2)':-2"],
  ["-c:v", "libx264"],
  ["-pix_fmt", "yuv420p"],
  ["-c:a", "aac"],
  ["-movflags", "+faststart"],
].flat();

/** The task of the render pool's workers. */
export default async function renderTo(task: { job: RenderJob; target: string }): Promise<void> {
  writeWhole(task.target, await render(task.job));
}

function render(job: RenderJob): Promise<Buffer> {
  switch (job.kind) {
    case "svg":
      return rasterise(job.svg, job.width);
    case "photo":
      // sharp writes no metadata unless asked, so the camera's position is left behind.
      return sharp(job.file)
        .autoOrient()
        .resize({ width: job.width, withoutEnlargement: true })
        .webp()
        .toBuffer();
    case "film":
      return transcode(job.file);
    case "copy":
      return readFile(job.file);
  }
}

async function transcode(film: string): Promise<Buffer> {
  const folder = await mkdtemp(join(tmpdir(), "mitron-film-"));
  const output = join(folder, "film.mp4");
  try {
    await promisify(execFile)("ffmpeg", ["-v", "error", "-i", film, ...FILM_OPTIONS, output]);
    return await readFile(output);
  } finally {
    await rm(folder, { recursive: true });
  }
}
