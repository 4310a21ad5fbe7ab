import { runServer } from "@mitron/api";
import { PROJECT_PATHS } from "../../tools/catalogue/paths";
import { withRenderPool } from "../../tools/catalogue/render-pool";
import { drawOnDemand } from "./draw-on-demand.mjs";

await withRenderPool((pool) =>
  runServer(() => ({
    catalogueFile: PROJECT_PATHS.draftFile,
    media: drawOnDemand(PROJECT_PATHS, pool),
  })),
);
