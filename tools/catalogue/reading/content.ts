import { existsSync, readdirSync } from "node:fs";
import { basename, join, resolve } from "node:path";
import { attempt, Fault, type Report, within } from "../faults";
import { shown } from "../files";
import type { Paths } from "../paths";
import { categoryIdOf, readRecipeFile, recipeIdOf } from "./recipe-file";
import type { SourceRecipe } from "./source-recipe";
import { readTables, type Tables } from "./tables";

export type Content = { tables: Tables; recipes: SourceRecipe[] };

export function listRecipeFiles(paths: Paths): string[] {
  return readdirSync(paths.recipes, { recursive: true, encoding: "utf8" })
    .filter((path) => /^[^.].*\.cook$/i.test(basename(path)))
    .map((path) => join(paths.recipes, path))
    .sort((a, b) => recipeIdOf(a).localeCompare(recipeIdOf(b), "en"));
}

/** Reads the tables, then the chosen recipe files (all by default) and the bases that they name. */
export function readContent(paths: Paths, report: Report, chosenFiles?: string[]): Content {
  const tables = readTables(paths.content, report);
  const allFiles = listRecipeFiles(paths);
  const filesById = new Map<string, string[]>();
  for (const file of allFiles) {
    filesById.set(recipeIdOf(file), [...namesakesOf(file), file]);
  }
  const recipesByFile = new Map<string, SourceRecipe | null>();

  function namesakesOf(path: string): string[] {
    return filesById.get(recipeIdOf(path)) ?? [];
  }

  /** `users` are the files being read that lead to this one. */
  function read(file: string, users: string[]): SourceRecipe | null {
    const known = recipesByFile.get(file);
    if (known !== undefined) return known;

    const reportHere = within(shown(file), report);
    const recipe = attempt(reportHere, () => {
      if (!existsSync(file)) throw new Fault("no such file");
      // A draft may be checked from anywhere, before it has a category.
      if (allFiles.includes(file)) checkLocation(file, reportHere);
      const readBase = (path: string) => readBaseOf([...users, file], path);
      return readRecipeFile({ file, tables, readBase, report: reportHere });
    });
    recipesByFile.set(file, recipe);
    return recipe;
  }

  function checkLocation(file: string, reportHere: Report): void {
    const twin = namesakesOf(file).find((other) => other !== file);
    if (twin) reportHere(`duplicate id "${recipeIdOf(file)}", also taken by ${shown(twin)}`);
    if (!tables.categories.has(categoryIdOf(file))) {
      reportHere(`unknown category "${categoryIdOf(file)}": see content/catalogue.yaml`);
    }
  }

  /** Ids are unique, so the last part of the path is enough to find a base. */
  function readBaseOf(users: string[], path: string): SourceRecipe {
    const [file] = namesakesOf(path);
    if (!file) throw new Fault(`unknown base recipe "${path}"`);
    if (users.includes(file)) {
      throw new Fault(`cycle of bases: ${[...users, file].map(recipeIdOf).join(" → ")}`);
    }
    const base = read(file, users);
    if (!base) throw new Fault(`its base ${shown(file)} cannot be read`);
    return base;
  }

  const recipes = (chosenFiles ?? allFiles).flatMap((file) => read(resolve(file), []) ?? []);
  return { tables, recipes };
}
