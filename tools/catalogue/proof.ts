import type { Preparation } from "@mitron/domain/catalogue";
import { describeLine } from "@mitron/domain/quantities";
import { formatDuration } from "./reading/durations";
import type { Line } from "./reading/lines";
import {
  type SourceRecipe,
  type SourceStep,
  timesOf,
  utensilNamesOf,
} from "./reading/source-recipe";
import type { Tables } from "./reading/tables";

const YIELD_WORDS = { persons: "personne(s)", cakes: "gâteau(x)", pieces: "pièce(s)" };
const INDENT = " ".repeat(7);

/** A recipe as a cook reads it, for its writer to check. */
export function proofOf({ facts, steps }: SourceRecipe, tables: Tables): string {
  const { prepMinutes, bakeMinutes, restMinutes } = timesOf(steps);
  const time = (minutes: number) => (minutes ? formatDuration(minutes * 60) : "–");
  return [
    `# ${facts.title}`,
    facts.description,
    `${facts.baseYield} ${YIELD_WORDS[facts.yieldUnit]} · difficulté ${facts.difficulty} · ${facts.dishType}`,
    `Préparation ${time(prepMinutes)} · cuisson ${time(bakeMinutes)} · repos ${time(restMinutes)}`,
    `Ustensiles : ${utensilNamesOf(steps).join(", ")}`,
    ...steps.flatMap((step, index) => [
      ...(step.preparation === steps[index - 1]?.preparation ? [] : [headingOf(step.preparation)]),
      `${String(index + 1).padStart(3)}. ${step.text}`,
      ...detailsOf(step, tables).map((detail) => INDENT + detail),
    ]),
    "",
  ].join("\n");
}

function headingOf({ title, handsOnMinutes, base }: Preparation): string {
  return `\n= ${base ? `${base.title} : ` : ""}${title} (${handsOnMinutes} min)`;
}

function detailsOf({ lines, tip, rescue, techniqueId }: SourceStep, tables: Tables): string[] {
  return [
    lines.map((line) => `[${lineText(line, tables)}]`).join(" "),
    tip ? `Astuce : ${tip}` : "",
    rescue ? `Rattrapage : ${rescue}` : "",
    techniqueId ? `Geste : ${tables.techniques.find(techniqueId).title}` : "",
  ].filter(Boolean);
}

function lineText(line: Line, tables: Tables): string {
  const ingredient = tables.ingredients.find(line.ingredientId);
  const note = line.preparation ? ` (${line.preparation})` : "";
  return describeLine(line, ingredient, "fr") + note;
}
