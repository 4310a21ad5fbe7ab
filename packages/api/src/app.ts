import { Hono, type MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import type { MediaSource } from "./media-source";
import type { PublishedCatalogue } from "./published-catalogue";
import { catalogueRoutes } from "./routes/catalogue";
import { healthRoutes } from "./routes/health";
import { mediaRoutes, type NodeEnv } from "./routes/media";

type AppParts = { catalogue: PublishedCatalogue; media: MediaSource; logsRequests: boolean };

/** A CDN must not remember a picture as missing just before it is published. */
const UNCACHED = { "Cache-Control": "no-store" };

// Both work on Node's own response, since media are sent without going through Hono's.

const logRequest: MiddlewareHandler<NodeEnv> = ({ env: { incoming, outgoing } }, next) => {
  const start = new Date();
  outgoing.on("close", () => {
    const outcome = `${outgoing.statusCode} ${Date.now() - start.getTime()} ms`;
    process.stdout.write(`${start.toISOString()} ${incoming.method} ${incoming.url} ${outcome}\n`);
  });
  return next();
};

const allowAnyOrigin: MiddlewareHandler<NodeEnv> = ({ env: { outgoing } }, next) => {
  outgoing.setHeader("Access-Control-Allow-Origin", "*");
  return next();
};

export function createApp({ catalogue, media, logsRequests }: AppParts): Hono<NodeEnv> {
  const app = new Hono<NodeEnv>();
  if (logsRequests) app.use(logRequest);
  return app
    .options("*", cors({ allowMethods: ["GET", "HEAD"] }))
    .use(allowAnyOrigin)
    .route("/catalogue", catalogueRoutes(catalogue))
    .route("/media", mediaRoutes(media))
    .route("/health", healthRoutes(catalogue.version))
    .notFound((c) => c.json({ error: "Not found" }, 404, UNCACHED))
    .onError((error, c) => {
      console.error(error);
      return c.json({ error: "Internal server error" }, 500, UNCACHED);
    });
}
