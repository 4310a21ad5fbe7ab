import { readdirSync } from "node:fs";
import { join, parse } from "node:path";
import { Fault, runCommand } from "../../catalogue/faults";
import { writeWhole } from "../../catalogue/files";
import { encodeVideo } from "../../catalogue/film";
import { PROJECT_PATHS } from "../../catalogue/paths";
import { drawFrame } from "../draw";
import { load } from "../load";
import { rasterise, renderPixels } from "../rasterise";

const WIDTH = 720;
const POSTER_WIDTH = 360;
const FRAMES_PER_SECOND = 20;
const FADE_SECONDS = 0.4;
const QUALITY = ["-crf", "29", "-preset", "slow"];
const BUSY_QUALITY = ["-crf", "33", "-preset", "veryslow"];

const GESTURES = readdirSync(new URL("gestures", import.meta.url)).map((file) => parse(file).name);

/** Ends by fading from the last frame to the first, so that the loop never jumps. */
function loopFilter(seconds: number): string {
  const hold = `tpad=stop_mode=clone:stop_duration=${FADE_SECONDS}`;
  return [
    "split[all][start]",
    `[all]${hold}[held]`,
    `[start]trim=end_frame=1,${hold}[first]`,
    `[held][first]xfade=duration=${FADE_SECONDS}:offset=${seconds}`,
  ].join(";");
}

async function redraw(id: string): Promise<void> {
  const { seconds, posterTime = 0.5, isBusy } = await load("videos", id);
  const motionSeconds = seconds - FADE_SECONDS;
  const frames = Math.round(motionSeconds * FRAMES_PER_SECOND);

  const video = await encodeVideo(async (scratch) => {
    for (let frame = 0; frame < frames; frame += 1) {
      const pixels = renderPixels(await drawFrame(id, frame / (frames - 1)), WIDTH);
      await pixels.png({ compressionLevel: 0 }).toFile(join(scratch, `${frame}.png`));
    }
    return [
      ["-framerate", String(FRAMES_PER_SECOND), "-i", join(scratch, "%d.png")],
      ["-filter_complex", loopFilter(motionSeconds), "-t", String(seconds)],
      isBusy ? BUSY_QUALITY : QUALITY,
    ].flat();
  });

  const poster = await rasterise(await drawFrame(id, posterTime), POSTER_WIDTH);
  writeWhole(join(PROJECT_PATHS.videos, `${id}.mp4`), video);
  writeWhole(join(PROJECT_PATHS.videos, `${id}.webp`), poster);
  console.log(`${id}: ${Math.round(video.length / 1000)} KB`);
}

await runCommand(async () => {
  const named = process.argv.slice(2);
  const unknown = named.find((id) => !GESTURES.includes(id));
  if (unknown) throw new Fault(`No gesture "${unknown}". There are: ${GESTURES.join(", ")}.`);
  for (const id of named.length > 0 ? named : GESTURES) await redraw(id);
});
