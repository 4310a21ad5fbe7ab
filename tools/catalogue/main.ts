import { parseArgs } from "node:util";
import { buildCatalogue } from "./build";
import { collectFaults, Fault, runCommand } from "./faults";
import { withRenderPool } from "./media/render-pool";
import { PROJECT_PATHS } from "./paths";
import { proofOf } from "./proof";
import { readContent } from "./reading/content";

function check(named: string[]): void {
  const files = named.length > 0 ? named : undefined;
  const count = collectFaults((report) => {
    const { tables, recipes } = readContent(PROJECT_PATHS, report, files);
    if (files) for (const recipe of recipes) console.log(proofOf(recipe, tables));
    return recipes.length;
  });
  console.log(`No fault in ${count} ${count === 1 ? "recipe" : "recipes"}.`);
}

async function build(): Promise<void> {
  const { version, recipes } = await withRenderPool((pool) => buildCatalogue(PROJECT_PATHS, pool));
  console.log(`Built catalogue ${version}: ${recipes.length} recipes.`);
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { check: { type: "boolean" } },
    allowPositionals: true,
  });
  if (values.check) return check(positionals);
  if (positionals.length > 0) throw new Fault("Usage: npm run catalogue [-- --check [FILE...]]");
  await build();
});
