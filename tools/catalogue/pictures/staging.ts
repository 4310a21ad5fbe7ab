import type { Picture, StepPicture, Subject } from "../../illustrations/picture";
import { MIXTURE_FORMS } from "../../illustrations/vocabulary/forms";
import type { Place } from "../../illustrations/vocabulary/places";
import type { SceneName } from "../../illustrations/vocabulary/scenes";
import { ingredientIdsOf, type Sentence } from "../reading/sentence";
import type { ImageNote } from "./image-note";

type Oven = Pick<StepPicture, "celsius" | "ovenMode">;
type EarlierStep = Sentence & { picture: Picture };

/** Where a step stands. What its note leaves unsaid comes from the steps before it. */
type Context = { recipeId: string; categoryId: string; earlier: EarlierStep[] };

/** By utensil id, what can hold a mixture. */
const VESSELS: Record<string, Place> = {
  "cul-de-poule": "cul-de-poule",
  bol: "bol",
  casserole: "casserole",
  faitout: "faitout",
  poele: "poêle",
  "robot-patissier": "robot",
  mixeur: "mixeur",
  pichet: "pichet",
  bocal: "bocal",
  plat: "plat",
  "plat-a-gratin": "plat",
};

export const OVEN_SCENES: SceneName[] = ["préchauffer", "enfourner", "cuire au bain-marie"];

export function stagePicture(step: Sentence, note: ImageNote | null, context: Context): Picture {
  const { recipeId, categoryId, earlier } = context;
  const ingredientIds = ingredientIdsOf(step.lines);
  if (!note && ingredientIds.length > 0) return { kind: "ingredients", recipeId, ingredientIds };

  const { scene, subject, place } = note ?? lastSubjectAgain(earlier);
  return {
    kind: "step",
    recipeId,
    categoryId,
    scene,
    subject: subject ?? (scene === "présenter" ? lastSubject(earlier) : null),
    place: place ?? (isMixture(subject) ? (vesselMarkedIn(step) ?? lastVessel(earlier)) : null),
    ingredientIds,
    utensilIds: utensilIdsOf(step, scene, earlier),
    ...heatOf(step, scene, earlier),
    seconds: step.timers[0]?.minSec ?? null,
  };
}

export function isMixture(subject: Subject | null): boolean {
  return subject !== null && subject.form in MIXTURE_FORMS;
}

export function lastSubject(steps: EarlierStep[]): Subject | null {
  return lastSubjectAgain(steps).subject;
}

function lastSubjectAgain(earlier: EarlierStep[]): ImageNote {
  const last = scenesOf(earlier).findLast(({ subject }) => subject !== null);
  if (!last) return { scene: "présenter", subject: null, place: null };
  return { scene: "montrer", subject: last.subject, place: last.place };
}

/** A step that pours what the one before has cooked uses its pan without naming it. */
function utensilIdsOf({ utensils }: Sentence, scene: SceneName, earlier: EarlierStep[]): string[] {
  const marked = utensils.map(({ id }) => id);
  const isFromThePan = scene === "verser" && scenesOf(earlier).at(-1)?.place === "casserole";
  return [...new Set(isFromThePan ? [...marked, "casserole"] : marked)];
}

function vesselMarkedIn({ utensils }: Sentence): Place | undefined {
  return utensils.map(({ id }) => VESSELS[id]).findLast(Boolean);
}

function lastVessel(earlier: EarlierStep[]): Place | null {
  const vessels = earlier.map((step) => {
    const pictured = step.picture.kind === "step" ? step.picture.place : null;
    return Object.values(VESSELS).find((vessel) => vessel === pictured) ?? vesselMarkedIn(step);
  });
  return vessels.findLast(Boolean) ?? null;
}

/** An oven stays as it was last set. */
function heatOf({ text }: Sentence, scene: SceneName, earlier: EarlierStep[]): Oven {
  const oven = OVEN_SCENES.includes(scene)
    ? scenesOf(earlier).findLast((picture) => OVEN_SCENES.includes(picture.scene))
    : undefined;
  const degrees = text.match(/((?<!\d)[-−]?\d+)(?:,\d+)?\s?°/)?.[1];
  return {
    celsius: degrees ? Number(degrees.replace("−", "-")) : (oven?.celsius ?? null),
    ovenMode: ovenModeIn(text) ?? oven?.ovenMode ?? null,
  };
}

function ovenModeIn(text: string): Oven["ovenMode"] {
  if (/chaleur tournante|ventilé/i.test(text)) return "fan";
  return /statique|chaleur traditionnelle/i.test(text) ? "static" : null;
}

function scenesOf(steps: EarlierStep[]): StepPicture[] {
  return steps.flatMap(({ picture }) => (picture.kind === "step" ? [picture] : []));
}
