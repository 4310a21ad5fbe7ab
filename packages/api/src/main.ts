import { resolve } from "node:path";
import { mediaFolder } from "./media-source";
import { runServer } from "./server";

await runServer(({ DIST_DIR }) => ({
  catalogueFile: resolve(DIST_DIR, "catalogue.json"),
  media: mediaFolder(resolve(DIST_DIR, "media")),
}));
