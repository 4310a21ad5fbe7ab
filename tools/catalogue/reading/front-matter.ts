import type { Difficulty, Mould, Recipe, YieldUnit } from "@mitron/domain/catalogue";
import { YIELD_LIMITS } from "@mitron/domain/quantities";
import { attempt, Fault, type Report } from "../faults";
import { parseDuration, wholeMinutes } from "./durations";
import { bySpelling, nameKey } from "./names";
import { typeset, typesetSentence } from "./typography";

type Yield = Pick<Recipe, "baseYield" | "yieldUnit">;

export type Facts = Yield &
  Pick<Recipe, "title" | "description" | "dishType" | "difficulty" | "mould" | "weightG" | "keeps">;

/** `facts` is null when a required field is missing or wrong. */
export type FrontMatter = { facts: Facts | null; prepMinutes: number | null };

const YIELD_UNITS = bySpelling<YieldUnit>([
  ["persons", ["personnes", "pers.", "parts", "portions"]],
  ["cakes", ["gâteaux"]],
  ["pieces", ["pièces"]],
]);

export function readFrontMatter(
  metadata: Record<string, unknown>,
  categoryName: string,
  report: Report,
): FrontMatter {
  const fields = new Map(
    Object.entries(metadata).map(([name, value]) => [nameKey(name), String(value ?? "").trim()]),
  );
  function optional<T>(name: string, read: (text: string) => T): T | null {
    const text = fields.get(nameKey(name));
    return text ? attempt(report, () => read(text)) : null;
  }
  function required<T>(name: string, read: (text: string) => T): T | null {
    if (!fields.get(nameKey(name))) report(`missing field "${name}"`);
    return optional(name, read);
  }

  const title = required("title", typesetSentence);
  const description = required("description", typesetSentence);
  const difficulty = required("difficulty", readDifficulty);
  const batch = required("servings", (servings) => readYield(servings, fields.get("unit")));
  const details = {
    dishType: (optional("course", typeset) ?? categoryName).toLowerCase(),
    mould: optional("mould", readMould),
    weightG: optional("weight", readWeight),
    keeps: optional("keeps", typesetSentence),
  };
  const isComplete = title && description && difficulty && batch;
  return {
    facts: isComplete ? { title, description, difficulty, ...batch, ...details } : null,
    prepMinutes: optional("prep time", (text) => wholeMinutes(parseDuration(text))),
  };
}

function readDifficulty(text: string): Difficulty {
  const level = Number(text);
  if (level === 1 || level === 2 || level === 3) return level;
  throw new Fault(`difficulty is "${text}", but must be 1, 2 or 3`);
}

/** The unit may follow the number, as in "servings: 12 pièces". */
function readYield(servings: string, unitField: string | undefined): Yield {
  const [, count, unitAfterCount] = servings.match(/^(\d+)\s*(\D*)$/) ?? [];
  const [yieldUnit = "persons", ...others] = [unitField, unitAfterCount].flatMap((name) =>
    name ? [readYieldUnit(name)] : [],
  );
  if (others.some((other) => other !== yieldUnit)) {
    throw new Fault(`servings "${servings}" and unit "${unitField}" disagree`);
  }
  const baseYield = Number(count);
  const { min, max } = YIELD_LIMITS[yieldUnit];
  if (baseYield >= min && baseYield <= max) return { baseYield, yieldUnit };
  throw new Fault(`servings is "${servings}", but must be a whole number from ${min} to ${max}`);
}

function readYieldUnit(name: string): YieldUnit {
  const unit = YIELD_UNITS.get(nameKey(name));
  if (!unit) throw new Fault(`unknown yield unit "${name}": use personnes, gâteaux or pièces`);
  return unit;
}

function readMould(text: string): Mould {
  const shape = nameKey(text)
    .replace("cercle", "rond")
    .match(/rond|carre|rectangle/)?.[0];
  const [first, second, third] = (text.match(/\d+([.,]\d+)?/g) ?? []).map(toNumber);
  if (first && !third) {
    if (shape === "rond" && !second) return { shape: "round", diameterCm: first };
    if (shape === "carre" && (second ?? first) === first) return { shape: "square", sideCm: first };
    if (shape === "rectangle" && second) return { shape, lengthCm: first, widthCm: second };
  }
  throw new Fault(`mould is "${text}", but must be like rond 22, carré 20 or rectangle 30 x 20`);
}

function readWeight(text: string): number {
  const grams = toNumber(text.replace(/\s|g$/gi, ""));
  if (grams > 0) return grams;
  throw new Fault(`weight is "${text}", but must be a number of grams`);
}

function toNumber(text: string): number {
  return Number(text.replace(",", "."));
}
