import { ALLERGENS, type Recipe, type Step } from "@mitron/domain/catalogue";
import { MAX_TIMER_SECONDS, MIN_TIMER_SECONDS } from "@mitron/domain/timers";
import type { MediaPlan } from "../media/media-plan";
import { pictureAltOf } from "../pictures/picture-alt";
import { ingredientIdsOf, type Timer } from "../reading/sentence";
import {
  heroPictureOf,
  OPENING_TEXT,
  openingPictureOf,
  preparationsOf,
  type SourceRecipe,
  type SourceStep,
  timesOf,
  utensilNamesOf,
} from "../reading/source-recipe";
import type { Tables } from "../reading/tables";

export async function toRecipeRow(
  recipe: SourceRecipe,
  tables: Tables,
  media: MediaPlan,
): Promise<Recipe> {
  const { id, categoryId, file, facts } = recipe;
  const preparations = preparationsOf(recipe.steps);
  const ingredientLines: Recipe["ingredientLines"] = [];
  const steps = [await openingStepOf(recipe, tables, media)];

  for (const step of recipe.steps) {
    const preparationIndex = preparations.indexOf(step.preparation);
    steps.push({
      index: steps.length,
      ...(await contentOf(step, tables, media)),
      lineIndexes: step.lines.map((_, offset) => ingredientLines.length + offset),
      preparationIndex,
    });
    ingredientLines.push(...step.lines.map((line) => ({ ...line, preparationIndex })));
  }

  const hero = heroPictureOf(recipe);
  const ingredients = ingredientIdsOf(ingredientLines).map(tables.ingredients.find);
  return {
    id,
    categoryId,
    ...facts,
    ...timesOf(recipe.steps),
    allergens: ALLERGENS.filter((name) => ingredients.some((row) => row.allergens.includes(name))),
    utensils: utensilNamesOf(recipe.steps),
    preparations,
    ingredientLines,
    steps,
    heroImageKey: await media.picture(hero, { file }),
    thumbnailKey: await media.thumbnail(hero, { file }),
    version: tables.version,
  };
}

async function openingStepOf(
  recipe: SourceRecipe,
  tables: Tables,
  media: MediaPlan,
): Promise<Step> {
  const picture = openingPictureOf(recipe);
  const lines = recipe.steps.flatMap((step) => step.lines);
  return {
    index: 0,
    text: OPENING_TEXT,
    mediaKeys: [await media.picture(picture, { file: recipe.file, number: 0 })],
    mediaType: "photo",
    pictureAlt: pictureAltOf(picture, tables),
    ingredientIds: ingredientIdsOf(lines),
    suggestedTimerSec: null,
    waits: [],
    tip: null,
    rescue: null,
    techniqueId: null,
    lineIndexes: [...lines.keys()],
    preparationIndex: 0,
  };
}

/** All of a step's row that does not depend on its position in the recipe. */
async function contentOf(
  step: SourceStep,
  tables: Tables,
  media: MediaPlan,
): Promise<Omit<Step, "index" | "lineIndexes" | "preparationIndex">> {
  const { text, picture, origin, timers, tip, rescue, techniqueId } = step;
  const pictureKey = await media.picture(picture, origin);
  const lesson = techniqueId ? await media.lesson(techniqueId) : null;
  const videoKey = (await media.film(origin)) ?? lesson?.key;
  return {
    text,
    mediaKeys: videoKey ? [pictureKey, videoKey] : [pictureKey],
    mediaType: videoKey ? "video" : "photo",
    pictureAlt: pictureAltOf(picture, tables),
    ingredientIds: ingredientIdsOf(step.lines),
    suggestedTimerSec: suggestedTimerOf(timers),
    waits: timers.flatMap(({ kind, ...span }) => (kind === "work" ? [] : [{ kind, ...span }])),
    tip,
    rescue,
    techniqueId,
  };
}

function suggestedTimerOf(timers: Timer[]): number | null {
  const seconds = timers[0]?.minSec ?? 0;
  return seconds >= MIN_TIMER_SECONDS && seconds <= MAX_TIMER_SECONDS ? seconds : null;
}
