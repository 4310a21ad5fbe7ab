import { readdirSync } from "node:fs";
import { basename, join, sep } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { foldWords } from "@mitron/domain/text";
import type { DrawnSubject, Form } from "./forms/form";
import { colourLayer, type DrawnLayer, toppingLayer } from "./forms/layers";
import type { Hero } from "./heroes/hero";
import { PLAIN_JAR } from "./ingredients/containers/jar";
import type { DrawnIngredient, Ingredient } from "./ingredients/ingredient";
import type { Layer, Subject } from "./picture";
import type { DrawnPlace, Support, Vessel } from "./places/place";
import type { Scene } from "./scenes/scene";
import type { Topping } from "./toppings/topping";
import type { Gesture } from "./videos/gesture";
import type { Place } from "./vocabulary/places";

/** What the files of each folder export by default. */
type Drawings = {
  covers: Hero;
  forms: Form;
  heroes: Hero;
  ingredients: Ingredient;
  places: Support | Vessel;
  scenes: Scene;
  toppings: Topping;
  videos: Gesture;
};

const ROOT = fileURLToPath(new URL(".", import.meta.url));
const FILES = readdirSync(ROOT, { recursive: true, encoding: "utf8" });

/** The TypeScript loader makes even a repeated import slow, and a catalogue asks for thousands. */
const modules = new Map<string, Promise<{ default: unknown }>>();

function filesOf(folder: string, word: string): string[] {
  const name = `${foldWords(word).join("-")}.tsx`;
  return FILES.filter((file) => file.startsWith(folder + sep) && basename(file) === name);
}

async function importDrawing(folder: keyof Drawings, word: string): Promise<{ default: unknown }> {
  const [file, twin] = filesOf(folder, word);
  if (!file && folder === "ingredients") return { default: PLAIN_JAR };
  if (!file) throw new Error(`Nothing in tools/illustrations/${folder} draws "${word}"`);
  if (twin) throw new Error(`Both ${file} and ${twin} draw "${word}"`);
  return import(pathToFileURL(join(ROOT, file)).href);
}

/** The drawing of a word is the file named after it, anywhere under its folder. */
export async function load<Folder extends keyof Drawings>(
  folder: Folder,
  word: string,
): Promise<Drawings[Folder]> {
  const key = `${folder}/${word}`;
  const module = modules.get(key) ?? importDrawing(folder, word);
  modules.set(key, module);
  return (await module).default as Drawings[Folder];
}

export async function loadHero(categoryId: string, recipeId: string): Promise<Hero | null> {
  const isDrawn = FILES.includes(join("heroes", categoryId, `${recipeId}.tsx`));
  return isDrawn ? load("heroes", recipeId) : null;
}

function isGolden({ name }: Layer): boolean {
  return name === "doré" || name === "brun doré";
}

async function loadLayer(layer: Layer, isBaked: boolean): Promise<DrawnLayer> {
  if (layer.kind === "colour") return colourLayer(layer.name);
  const topping = await load("toppings", layer.name);
  return toppingLayer(layer.name, isBaked ? (topping.whenBaked ?? topping) : topping);
}

export async function loadSubject({ form, layers }: Subject): Promise<DrawnSubject> {
  return {
    name: form,
    form: await load("forms", form),
    layers: await Promise.all(layers.map((layer) => loadLayer(layer, layers.some(isGolden)))),
  };
}

export async function loadPlace(name: Place): Promise<DrawnPlace> {
  return { name, ...(await load("places", name)) };
}

export function loadIngredients(ids: readonly string[]): Promise<DrawnIngredient[]> {
  return Promise.all(ids.map(async (id) => ({ id, ...(await load("ingredients", id)) })));
}
