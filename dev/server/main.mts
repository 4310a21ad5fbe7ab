import { runServer } from "@mitron/api";
import { withRenderPool } from "../../tools/catalogue/media/render-pool";
import { PROJECT_PATHS } from "../../tools/catalogue/paths";
import { drawOnDemand } from "./draw-on-demand.mjs";

await withRenderPool((pool) =>
  runServer(() => ({
    catalogueFile: PROJECT_PATHS.draftFile,
    media: drawOnDemand(PROJECT_PATHS, pool),
  })),
);
