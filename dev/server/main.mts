import { runServer } from "@mitron/api";
import { PROJECT_PATHS } from "../../tools/catalogue/paths";
import { createRenderPool } from "../../tools/catalogue/render-pool";
import { drawOnDemand } from "./draw-on-demand.mjs";

const pool = createRenderPool();
await runServer(() => ({
  catalogueFile: PROJECT_PATHS.draftFile,
  media: drawOnDemand(PROJECT_PATHS, pool),
}));
await pool.close();
