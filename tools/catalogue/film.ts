import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const OPTIONS = [
  ["-map_metadata", "-1"],
  ["-vf", "scale='2*trunc(min(1080,iw)/2)':-2"],
  ["-c:v", "libx264"],
  ["-pix_fmt", "yuv420p"],
  ["-c:a", "aac"],
  ["-movflags", "+faststart"],
].flat();

/** A real video as H.264 that iOS streams: at most 1080 wide, its index first, with no metadata. */
export async function transcode(film: string): Promise<Buffer> {
  const folder = await mkdtemp(join(tmpdir(), "mitron-film-"));
  const output = join(folder, "film.mp4");
  try {
    await promisify(execFile)("ffmpeg", ["-v", "error", "-i", film, ...OPTIONS, output]);
    return await readFile(output);
  } catch (error) {
    const isMissing = (error as NodeJS.ErrnoException).code === "ENOENT";
    throw isMissing ? new Error("a real video needs ffmpeg on the PATH") : error;
  } finally {
    await rm(folder, { recursive: true });
  }
}
