import assert from "node:assert/strict";
import { join } from "node:path";
import { test } from "node:test";
import { readText } from "../files";
import { PROJECT_PATHS } from "../paths";
import { cookFile, readTrial } from "../scratch-project";

const stepOf = (markup: string) => readTrial(cookFile(`Prenez ${markup} et le @sel{}.`)).steps[0];
const factsOf = (fields: Record<string, string>) => readTrial(cookFile("@sel{}", fields)).facts;

for (const [markup, ingredientId, quantity, unit, scalable] of [
  ["@Fécule de MAÏS{45%G}", "fecule-de-mais", 45, "g", true],
  ["@fecule de mais{45 grammes}", "fecule-de-mais", 45, "g", true],
  ["@jaunes d’oeufs{4}", "jaune-d-oeuf", 4, "piece", true],
  ["@Œufs{1 1/2}", "oeuf", 1.5, "piece", true],
  ["@citron{1½}", "citron", 1.5, "piece", true],
  ["@farine{1,25%kg}", "farine", 1250, "g", true],
  ["@farine{1\u202f250%g}", "farine", 1250, "g", true],
  ["@lait{25%cl}", "lait-entier", 250, "ml", true],
  ["@lait{1,1%dl}", "lait-entier", 110, "ml", true],
  ["@lait{¼%L}", "lait-entier", 250, "ml", true],
  ["@rhum{2%cuillère(s) à soupe}", "rhum-ambre", 2, "tbsp", true],
  ["@rhum{2%c. à s.}", "rhum-ambre", 2, "tbsp", true],
  ["@miel{1/2%cc}", "miel", 0.5, "tsp", true],
  ["@miel{2%cuillères à café}", "miel", 2, "tsp", true],
  ["@levure chimique{1%sachet}", "levure-chimique", 1, "piece", true],
  ["@vanille{1%gousse}", "gousse-de-vanille", 1, "piece", true],
  ["@gélatine{3%feuilles}", "gelatine", 3, "piece", true],
  ["@beurre{=7,5%g}", "beurre", 7.5, "g", false],
  ["@sel{une pincée}", "sel", 1, "pinch", false],
  ["@sucre glace{}", "sucre-glace", null, "to_taste", false],
  ["@sucre glace{au goût}", "sucre-glace", null, "to_taste", false],
] as const) {
  test(`${markup} is ${quantity} ${unit} of ${ingredientId}`, () => {
    const line = { ingredientId, quantity, unit, scalable, preparation: null };
    assert.deepEqual(stepOf(markup)?.lines[0], line);
  });
}

for (const [markup, kind, minSec, maxSec, words] of [
  ["~cuisson{25%minutes}", "bake", 1500, 1500, "25 min"],
  ["~cuisson{20 à 25%min}", "bake", 1200, 1500, "20 à 25 min"],
  ["~Repos{2-24%heures}", "rest", 7200, 86_400, "2 à 24 h"],
  ["~repos{30-120%min}", "rest", 1800, 7200, "30 min à 2 h"],
  ["~repos{90%min}", "rest", 5400, 5400, "1 h 30"],
  ["~repos{1,5%h}", "rest", 5400, 5400, "1 h 30"],
  ["~repos{1h30}", "rest", 5400, 5400, "1 h 30"],
  ["~repos{168%h}", "rest", 604_800, 604_800, "7 jours"],
  ["~{30%s}", "work", 30, 30, "30 s"],
] as const) {
  test(`${markup} reads "${words}"`, () => {
    const step = stepOf(markup);
    assert.deepEqual(step?.timers, [{ kind, minSec, maxSec }]);
    assert.equal(step?.text.replaceAll("\u00a0", " "), `Prenez ${words} et le sel.`);
  });
}

for (const [markup, name] of [
  ["#Culs de poule{}", "cul-de-poule"],
  ["#cercle à tarte de 22 cm{}", "cercle à tarte"],
  ["#cercle de 22 cm{}", "cercle"],
] as const) {
  test(`${markup} is the utensil "${name}"`, () => {
    assert.equal(stepOf(markup)?.utensils[0]?.name, name);
  });
}

for (const [written, mould] of [
  ["rond 22", { shape: "round", diameterCm: 22 }],
  ["Cercle de 22 cm", { shape: "round", diameterCm: 22 }],
  ["carre 20,5", { shape: "square", sideCm: 20.5 }],
  ["rectangle 30×20 cm", { shape: "rectangle", lengthCm: 30, widthCm: 20 }],
] as const) {
  test(`"${written}" is a ${mould.shape} mould`, () => {
    assert.deepEqual(factsOf({ mould: written }).mould, mould);
  });
}

test("the yield's unit may follow its number", () => {
  assert.deepEqual(factsOf({ servings: "40 pieces" }), factsOf({ servings: "40", unit: "pièces" }));
});

const model = readText(join(PROJECT_PATHS.recipes, "cremes/creme-patissiere.cook"));

function meaningOf(source: string) {
  const { facts, steps } = readTrial(source);
  return { facts, steps: steps.map((step) => ({ ...step, origin: step.origin.number })) };
}

for (const [change, source] of Object.entries({
  "a byte-order mark": `\ufeff${model}`,
  "Windows line ends": model.replaceAll("\n", "\r\n"),
  "decomposed accents": model.normalize("NFD"),
  "curly apostrophes": model.replaceAll("'", "’"),
  "no-break spaces": model.replaceAll(" :", "\u202f:"),
  "trailing spaces": model.replaceAll("\n", " \n"),
  "a blank first line": `\n${model}`,
  "notes right under their step": model.replaceAll("\n\n>", "\n>"),
  "the older >> metadata": model.replace(/^---\n(.*?)\n---/s, (_, fields) =>
    fields.replace(/^/gm, ">> "),
  ),
})) {
  test(`a recipe saved with ${change} means the same`, () => {
    assert.deepEqual(meaningOf(source), meaningOf(model));
  });
}
