import { readFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";
import { type MediaSource, mediaFolder } from "@mitron/api";
import type { Original } from "../../tools/catalogue/media/originals";
import type { RenderPool } from "../../tools/catalogue/media/render-pool";
import type { Paths } from "../../tools/catalogue/paths";

/** Draws a picture when it is first asked for and keeps it, so that nobody waits for a full build. */
export function drawOnDemand(paths: Paths, pool: RenderPool): MediaSource {
  const findDrawn = mediaFolder(paths.draftMedia);
  const shelves = [mediaFolder(paths.thumbnails), mediaFolder(paths.media), findDrawn];
  const underWay = new Map<string, ReturnType<MediaSource>>();

  const draw: MediaSource = async (key) => {
    // Read each time, since `npm run catalogue` may have run again.
    const originals: Record<string, Original> = JSON.parse(
      await readFile(paths.originalsFile, "utf8"),
    );
    const original = originals[key];
    if (!original) return null;
    if (original.kind === "copy")
      return mediaFolder(dirname(original.file))(basename(original.file));

    // Kept under the key of what was really drawn, in case the drawing code has changed since.
    const drawnKey = await pool.keyOf(original);
    const target = join(paths.draftMedia, drawnKey);
    if (!(await findDrawn(drawnKey))) await pool.render({ original, target });
    return findDrawn(drawnKey);
  };

  return async (key) => {
    for (const find of shelves) {
      const file = await find(key);
      if (file) return file;
    }
    const drawing = underWay.get(key) ?? draw(key).finally(() => underWay.delete(key));
    underWay.set(key, drawing);
    return drawing;
  };
}
