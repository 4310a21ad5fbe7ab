import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { Fault } from "./faults";

/** H.264 that iOS streams: 8-bit 4:2:0, its index first, with no metadata. */
const OUTPUT_OPTIONS = [
  ["-map_metadata", "-1"],
  ["-c:v", "libx264"],
  ["-pix_fmt", "yuv420p"],
  ["-c:a", "aac"],
  ["-movflags", "+faststart"],
].flat();

/** A real video, at most 1080 wide. */
export function transcode(film: string): Promise<Buffer> {
  return encodeVideo(async () => ["-i", film, "-vf", "scale='2*trunc(min(1080,iw)/2)':-2"]);
}

/** `prepare` gives ffmpeg's input options, and may write their files in the scratch folder. */
export async function encodeVideo(
  prepare: (scratch: string) => Promise<string[]>,
): Promise<Buffer> {
  const scratch = await mkdtemp(join(tmpdir(), "mitron-film-"));
  const output = join(scratch, "film.mp4");
  try {
    const input = await prepare(scratch);
    await promisify(execFile)("ffmpeg", ["-v", "error", ...input, ...OUTPUT_OPTIONS, output]);
    return await readFile(output);
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === "ENOENT";
    throw isMissing ? new Fault("making a video needs ffmpeg on the PATH") : error;
  } finally {
    await rm(scratch, { recursive: true });
  }
}
