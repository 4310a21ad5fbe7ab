import { createReadStream } from "node:fs";
import type { ServerResponse } from "node:http";
import type { HttpBindings } from "@hono/node-server";
import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";
import { mediaKeySchema } from "@mitron/domain/catalogue";
import { Hono } from "hono";
import { type ByteRange, matchesEtag, parseRange } from "../conditions";
import type { MediaSource } from "../media-source";

export type NodeEnv = { Bindings: HttpBindings };

/** A key changes whenever its content does. */
const FOR_EVER = "public, max-age=31536000, immutable";

export function mediaRoutes(findMedia: MediaSource): Hono<NodeEnv> {
  return new Hono<NodeEnv>().get("/:key", async (c) => {
    const key = c.req.param("key");
    const file = mediaKeySchema.safeParse(key).success ? await findMedia(key) : null;
    if (!file) return c.notFound();

    const etag = `"${key}"`;
    const caching = { "Cache-Control": FOR_EVER, ETag: etag };
    if (matchesEtag(c.req.header("If-None-Match"), etag)) return c.body(null, 304, caching);

    const isSameFile = (c.req.header("If-Range") ?? etag) === etag;
    const range = isSameFile ? parseRange(c.req.header("Range"), file.bytes) : null;
    if (range === "unsatisfiable") {
      return c.body(null, 416, { "Content-Range": `bytes */${file.bytes}` });
    }

    const status = range ? 206 : 200;
    const { start, end } = range ?? { start: 0, end: file.bytes - 1 };
    const headers = {
      ...caching,
      "Accept-Ranges": "bytes",
      "Content-Type": key.endsWith(".mp4") ? "video/mp4" : "image/webp",
      "Content-Length": String(end - start + 1),
      ...(range && { "Content-Range": `bytes ${start}-${end}/${file.bytes}` }),
    };
    if (c.req.method === "HEAD") return c.body(null, status, headers);

    pipeFile(file.path, { start, end }, c.env.outgoing.writeHead(status, headers));
    return RESPONSE_ALREADY_SENT;
  });
}

/** Straight to the socket: a web stream in between is slower, and holds more in memory. */
function pipeFile(path: string, range: ByteRange, response: ServerResponse): void {
  if (response.destroyed) return;
  const content = createReadStream(path, range).on("error", (error) => {
    console.error(error);
    response.destroy();
  });
  content.pipe(response.on("close", () => content.destroy()));
}
