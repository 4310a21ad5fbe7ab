import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createApp } from "./app";
import type { MediaSource } from "./media-source";
import { loadCatalogue } from "./published-catalogue";
import { readSettings, type Settings } from "./settings";

type Library = { catalogueFile: string; media: MediaSource };
type RunningServer = { url: string; version: number; stop(): Promise<void> };

/** How long the answers under way get to finish, once the server is asked to stop. */
const GRACE_MS = 5_000;

/** Runs the process as a server of the library that its settings point to, until it is signalled. */
export async function runServer(libraryOf: (settings: Settings) => Library): Promise<void> {
  const signalled = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  try {
    const settings = readSettings(process.env);
    const server = await startServer(libraryOf(settings), settings);
    console.log(`Serving catalogue ${server.version} on ${server.url}`);

    await signalled;
    await server.stop();
    console.log("Stopped.");
  } catch (error) {
    console.error(`The server cannot start: ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

async function startServer(library: Library, settings: Settings): Promise<RunningServer> {
  const catalogue = loadCatalogue(library.catalogueFile);
  const app = createApp({ catalogue, media: library.media, logsRequests: settings.LOG_REQUESTS });
  const server = createServer(getRequestListener(app.fetch)).listen(settings.PORT, settings.HOST);
  await once(server, "listening");
  return {
    url: `http://${settings.HOST ?? "localhost"}:${(server.address() as AddressInfo).port}`,
    version: catalogue.version,
    async stop() {
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await once(server.close(), "close");
      clearTimeout(deadline);
    },
  };
}
