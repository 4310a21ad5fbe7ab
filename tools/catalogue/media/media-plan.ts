import { existsSync, readdirSync } from "node:fs";
import { dirname, join } from "node:path";
import type { Technique } from "@mitron/domain/catalogue";
import type { Picture } from "../../illustrations/picture";
import type { Paths } from "../paths";
import { idOf } from "../reading/names";
import { recipeIdOf } from "../reading/recipe-file";
import type { KeyOf } from "./key-cache";
import type { Original } from "./originals";

/** What a real photo or film may stand in for: a recipe file's hero, or one of its own steps. */
type Slot = { file: string; number?: number };

/** Gives out media keys, and remembers what each is to be made from. Nothing is rendered. */
export type MediaPlan = {
  originals: Map<string, Original>;
  picture(picture: Picture, slot: Slot): Promise<string>;
  thumbnail(picture: Picture, slot: Slot): Promise<string>;
  cover(categoryId: string): Promise<string>;
  film(slot: Slot): Promise<string | null>;
  lesson(techniqueId: string): Promise<Technique["video"]>;
};

const WIDTHS = { picture: 1080, thumbnail: 560, cover: 480 };

const PHOTO = /^(.+?)(?:\.(\d+))?\.(?:jpe?g|png|webp)$/i;
const FILM = /^(.+?)\.(\d+)\.(?:mp4|mov)$/i;

export function createMediaPlan(paths: Paths, keyOf: KeyOf): MediaPlan {
  const originals = new Map<string, Original>();
  // A base's steps come up once for each recipe that inlines it.
  const askedKeys = new Map<string, Promise<string>>();
  const findPhoto = finderOf(PHOTO, paths);
  const findFilm = finderOf(FILM, paths);

  async function add(original: Original, prefix = ""): Promise<string> {
    const description = JSON.stringify(original);
    const asked = askedKeys.get(description) ?? keyOf(original);
    askedKeys.set(description, asked);
    const key = prefix + (await asked);
    originals.set(key, original);
    return key;
  }

  function photoOrDrawing(picture: Picture, slot: Slot, width: number): Original {
    const showsHero = picture.kind === "step" && picture.scene === "présenter";
    const file = findPhoto(slot) ?? (showsHero ? findPhoto({ file: slot.file }) : undefined);
    return file ? { kind: "photo", file, width } : { kind: "drawing", picture, width };
  }

  return {
    originals,
    picture: (picture, slot) => add(photoOrDrawing(picture, slot, WIDTHS.picture)),
    thumbnail: (picture, slot) =>
      add(photoOrDrawing(picture, slot, WIDTHS.thumbnail), `${recipeIdOf(slot.file)}-`),
    cover(categoryId) {
      const picture: Picture = { kind: "cover", categoryId };
      return add({ kind: "drawing", picture, width: WIDTHS.cover }, `${categoryId}-`);
    },
    async film(slot) {
      const file = findFilm(slot);
      return file ? add({ kind: "film", file }) : null;
    },
    async lesson(techniqueId) {
      const video = join(paths.videos, `${techniqueId}.mp4`);
      const poster = join(paths.videos, `${techniqueId}.webp`);
      if (!existsSync(video) || !existsSync(poster)) return null;
      return {
        key: await add({ kind: "copy", file: video }, `${techniqueId}-`),
        posterKey: await add({ kind: "copy", file: poster }, `${techniqueId}-`),
      };
    },
  };
}

/** `pattern` captures the recipe's name and the step's number in a file's name. */
function finderOf(pattern: RegExp, paths: Paths): (slot: Slot) => string | undefined {
  const bySlot = new Map<string, string>();
  for (const entry of readdirSync(paths.recipes, { recursive: true, withFileTypes: true })) {
    const [, name, number] = entry.name.match(pattern) ?? [];
    if (!name || name.startsWith(".")) continue;
    const slot = join(entry.parentPath, idOf(name), number ? String(Number(number)) : "hero");
    bySlot.set(slot, join(entry.parentPath, entry.name));
  }
  return ({ file, number }) =>
    bySlot.get(join(dirname(file), recipeIdOf(file), String(number ?? "hero")));
}
