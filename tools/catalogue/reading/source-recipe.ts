import type { Preparation } from "@mitron/domain/catalogue";
import type { HeroPicture, Picture } from "../../illustrations/picture";
import { lastSubject } from "../pictures/staging";
import { wholeMinutes } from "./durations";
import type { Facts } from "./front-matter";
import type { Notes } from "./notes";
import { ingredientIdsOf, type Sentence, type Timer } from "./sentence";

export type SourceStep = Sentence &
  Omit<Notes, "image"> & {
    /** The steps of one heading share this very object. */
    preparation: Preparation;
    picture: Picture;
    /** The file that holds the step, and its rank among that file's own steps, from 1. */
    origin: { file: string; number: number };
  };

/** A recipe as it is written, with its bases inlined. It has no media and no opening step yet. */
export type SourceRecipe = {
  id: string;
  categoryId: string;
  file: string;
  facts: Facts;
  steps: SourceStep[];
};

type Times = { prepMinutes: number; bakeMinutes: number; restMinutes: number };

export const OPENING_TEXT = "Pesez les ingrédients et sortez les ustensiles.";

export function openingPictureOf({ id, steps }: SourceRecipe): Picture {
  const ingredientIds = ingredientIdsOf(steps.flatMap((step) => step.lines));
  return { kind: "ingredients", recipeId: id, ingredientIds };
}

export function heroPictureOf({ id, categoryId, steps }: SourceRecipe): HeroPicture {
  return { kind: "hero", recipeId: id, categoryId, subject: lastSubject(steps) };
}

export function preparationsOf(steps: SourceStep[]): Preparation[] {
  return [...new Set(steps.map((step) => step.preparation))];
}

export function utensilNamesOf(steps: SourceStep[]): string[] {
  return [...new Set(steps.flatMap((step) => step.utensils.map((utensil) => utensil.name)))];
}

export function timesOf(steps: SourceStep[]): Times {
  const timers = steps.flatMap((step) => step.timers);
  const minutesOf = (kind: Timer["kind"]) =>
    wholeMinutes(sum(timers.filter((timer) => timer.kind === kind).map((timer) => timer.minSec)));
  return {
    prepMinutes: sum(preparationsOf(steps).map((preparation) => preparation.handsOnMinutes)),
    bakeMinutes: minutesOf("bake"),
    restMinutes: minutesOf("rest"),
  };
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
