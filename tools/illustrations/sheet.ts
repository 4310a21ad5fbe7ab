import { readdirSync } from "node:fs";
import { parse } from "node:path";
import { parseArgs } from "node:util";
import { parseImageNote } from "../catalogue/pictures/image-note";
import { type Cell, contactSheet } from "./contact-sheet";
import { drawFrame, drawPicture } from "./draw";
import { times } from "./kit/maths";
import { loadHero } from "./load";
import type { Picture } from "./picture";

const USAGE = `Usage: npm run sheet -- <file.png> <kind> <item>… [--width 360] [--columns 4]
  heroes <recipe or category id>…
  covers <category id>…
  steps <recipe id>…
  notes "<Image note>"… [--ingredients a,b] [--utensils a,b] [--celsius 180] [--seconds 600]
  ingredients <id,id,id>…
  gestures <technique id>… [--frames 8]`;

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: "string", default: "360" },
    columns: { type: "string", default: "4" },
    frames: { type: "string", default: "8" },
    ingredients: { type: "string" },
    utensils: { type: "string" },
    celsius: { type: "string" },
    seconds: { type: "string" },
  },
});

function cellOf(label: string, picture: Picture): Cell {
  return { label, draw: () => drawPicture(picture) };
}

/** Imported late, since reading the recipes takes longer than drawing a small sheet. */
async function storyboard(recipeId: string): Promise<{ text: string; picture: Picture }[]> {
  const { storyboardOf } = await import("../catalogue/pictures/storyboard");
  return storyboardOf(recipeId);
}

async function drawRecipeHero(categoryId: string, recipeId: string): Promise<string> {
  const steps = (await loadHero(categoryId, recipeId)) ? [] : await storyboard(recipeId);
  const subjects = steps.map(({ picture }) => ("subject" in picture ? picture.subject : null));
  return drawPicture({
    kind: "hero",
    categoryId,
    recipeId,
    subject: subjects.findLast(Boolean) ?? null,
  });
}

function filesIn(folder: string, extension: string): string[] {
  return readdirSync(new URL(folder, import.meta.url), {
    recursive: true,
    encoding: "utf8",
  }).filter((file) => file.endsWith(extension));
}

function heroes(id: string): Cell[] {
  const recipes = filesIn("../../content/recipes", ".cook");
  const single = [...recipes, ...filesIn("heroes", ".tsx")].find((file) => parse(file).name === id);
  const files = single ? [single] : recipes.filter((file) => parse(file).dir === id);
  if (files.length === 0) throw new Error(`No recipe or category has the id "${id}"`);
  return files
    .map((file) => parse(file))
    .map(({ dir, name }) => ({ label: name, draw: () => drawRecipeHero(dir, name) }));
}

function notes(note: string): Cell[] {
  const draw = (): Promise<string> =>
    drawPicture({
      kind: "step",
      recipeId: note,
      categoryId: "",
      ingredientIds: values.ingredients?.split(",") ?? [],
      utensilIds: values.utensils?.split(",") ?? [],
      celsius: values.celsius ? Number(values.celsius) : null,
      ovenMode: "fan",
      seconds: values.seconds ? Number(values.seconds) : null,
      ...parseImageNote(note),
    });
  return [{ label: note, draw }];
}

function gestures(techniqueId: string): Cell[] {
  const count = Number(values.frames);
  return times(count, (index) => ({
    label: `${techniqueId} ${(index / count).toFixed(2)}`,
    draw: () => drawFrame(techniqueId, index / count),
  }));
}

const KINDS: Record<string, (item: string) => Cell[] | Promise<Cell[]>> = {
  heroes,
  notes,
  gestures,
  covers: (categoryId) => [cellOf(categoryId, { kind: "cover", categoryId })],
  ingredients: (ids) => [
    cellOf(ids.replaceAll(",", ", "), {
      kind: "ingredients",
      recipeId: ids,
      ingredientIds: ids.split(","),
    }),
  ],
  steps: async (recipeId) =>
    (await storyboard(recipeId)).map(({ text, picture }) => cellOf(text, picture)),
};

const [file, kind = "", ...items] = positionals;
const cellsOf = KINDS[kind];
if (!file || !cellsOf || items.length === 0) {
  console.error(USAGE);
  process.exit(1);
}

const cells = (await Promise.all(items.map((item) => cellsOf(item)))).flat();
const sheet = await contactSheet(cells, {
  width: Number(values.width),
  columns: Number(values.columns),
});
await sheet.toFile(file);
