import { parseArgs } from "node:util";
import { readContent } from "./content";
import { collectFaults, Fault, runCommand } from "./faults";
import { PROJECT_FOLDERS } from "./folders";
import { proofOf } from "./proof";

function check(paths: string[]): void {
  const files = paths.length > 0 ? paths : undefined;
  const count = collectFaults((report) => {
    const { tables, recipes } = readContent(PROJECT_FOLDERS, report, files);
    if (files) for (const recipe of recipes) console.log(proofOf(recipe, tables));
    return recipes.length;
  });
  console.log(`No fault in ${count} ${count === 1 ? "recipe" : "recipes"}.`);
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { check: { type: "boolean" } },
    allowPositionals: true,
  });
  if (values.check) return check(positionals);
  throw new Fault("Usage: npm run catalogue -- --check [FILE...]");
});
