import { Hono } from "hono";
import { parseAccept } from "hono/utils/accept";
import { matchesEtag } from "../conditions";
import type { Encoding, PublishedCatalogue } from "../published-catalogue";

const SMALLEST_FIRST = ["br", "gzip"] as const;

export function catalogueRoutes({ version, etag, bodies }: PublishedCatalogue): Hono {
  const caching = { "Cache-Control": "no-cache", ETag: etag, Vary: "Accept-Encoding" };

  return new Hono()
    .get("/version", (c) => c.json({ version }, 200, { "Cache-Control": "no-cache" }))
    .get("/", (c) => {
      if (matchesEtag(c.req.header("If-None-Match"), etag)) return c.body(null, 304, caching);

      const encoding = chooseEncoding(c.req.header("Accept-Encoding") ?? "");
      return c.body(bodies[encoding], 200, {
        ...caching,
        "Content-Type": "application/json; charset=utf-8",
        "Content-Length": String(bodies[encoding].length),
        ...(encoding !== "identity" && { "Content-Encoding": encoding }),
      });
    });
}

function chooseEncoding(header: string): Encoding {
  const accepted = parseAccept(header.toLowerCase()).filter(({ q }) => q > 0);
  return SMALLEST_FIRST.find((name) => accepted.some(({ type }) => type === name)) ?? "identity";
}
