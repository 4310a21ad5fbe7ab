import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { collectFaults } from "./faults";
import { writeWhole } from "./files";
import { type Paths, PROJECT_PATHS, pathsUnder } from "./paths";
import { readContent } from "./reading/content";
import type { SourceRecipe } from "./reading/source-recipe";

const scratch = mkdtempSync(join(tmpdir(), "mitron-test-"));
process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));

/** For tests: a project with the real tables, and `files` in its one category, "cremes". */
export function scratchProject(files: Record<string, string | Buffer>): Paths {
  const paths = pathsUnder(mkdtempSync(join(scratch, "project-")));
  setVersion(paths, 1);
  for (const table of ["ingredients.yaml", "utensils.yaml", "techniques.yaml"]) {
    copyFileSync(join(PROJECT_PATHS.content, table), join(paths.content, table));
  }
  for (const [name, content] of Object.entries(files)) addFile(paths, name, content);
  return paths;
}

export function addFile(paths: Paths, name: string, content: string | Buffer): void {
  writeWhole(join(paths.recipes, "cremes", name), content);
}

export function setVersion(paths: Paths, version: number): void {
  writeWhole(
    join(paths.content, "catalogue.yaml"),
    `version: ${version}\ncategories: { cremes: Crèmes }`,
  );
}

/** A whole recipe file around `steps`. */
export function cookFile(steps: string, fields: Record<string, string | number> = {}): string {
  const defaults = { title: "Essai", description: "Un essai.", difficulty: 1, servings: 6 };
  const prepTime = /^=/m.test(steps) ? {} : { "prep time": "10 min" };
  const lines = Object.entries({ ...defaults, ...prepTime, ...fields }).map((field) =>
    field.join(": "),
  );
  return ["---", ...lines, "---", "", steps, ""].join("\n");
}

/** Reads `source` as essai.cook, beside any `others`. */
export function readTrial(
  source: string | Buffer,
  others: Record<string, string> = {},
): SourceRecipe {
  const paths = scratchProject({ "essai.cook": source, ...others });
  const { recipes } = collectFaults((report) => readContent(paths, report));
  const trial = recipes.find((recipe) => recipe.id === "essai");
  if (!trial) throw new Error("essai.cook was dropped without a fault");
  return trial;
}
