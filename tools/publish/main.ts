import { runCommand } from "../catalogue/faults";
import { withRenderPool } from "../catalogue/media/render-pool";
import { PROJECT_PATHS } from "../catalogue/paths";
import { publish } from "./publish";

await runCommand(async () => {
  const { version, recipes, mediaSizes } = await withRenderPool((pool) =>
    publish(PROJECT_PATHS, pool),
  );
  const sizes = Object.values(mediaSizes);
  const megabytes = Math.round(sizes.reduce((total, bytes) => total + bytes, 0) / 1_000_000);
  console.log(
    `Catalogue ${version} is in dist: ${recipes.length} recipes, ${sizes.length} media files, ${megabytes} MB.`,
  );
});
