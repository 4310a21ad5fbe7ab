import assert from "node:assert/strict";
import { test } from "node:test";
import { cookFile, readTrial } from "./scratch-project";

const SUGAR = "Versez le @sucre{100%g}.";

for (const [cause, source] of [
  ['unknown ingredient "sucer"', cookFile("Versez le @sucer{100%g}.")],
  ['unknown unit "tasse"', cookFile("Versez le @sucre{1%tasse}.")],
  ["sucre is not counted in pieces", cookFile("Versez le @sucre{100}.")],
  ['"2-3", is not a number', cookFile("Cassez les @œufs{2-3}.")],
  ["is ambiguous", cookFile("Versez la @farine{1.250%g}.")],
  ["broken markup", cookFile("Versez le @sucre{100%g.")],
  ["Division by zero", cookFile("Versez le @sucre{1/0%g}.")],
  ['unknown utensil "marteau"', cookFile(`${SUGAR} Prenez un #marteau{}.`)],
  ['unknown timer "four"', cookFile(`${SUGAR} Cuisez ~four{5%min}.`)],
  ['cannot read the time "5 lunes"', cookFile(`${SUGAR} Attendez ~repos{5%lunes}.`)],
  ["ends before it starts", cookFile(`${SUGAR} Attendez ~repos{3-2%h}.`)],
  ['unknown technique "jongler"', cookFile(`${SUGAR}\n\n> Geste : jongler`)],
  ['unknown scene "lancer"', cookFile(`${SUGAR}\n\n> Image : lancer`)],
  ['unknown subject "licorne"', cookFile(`${SUGAR}\n\n> Image : verser, licorne`)],
  ["must be Astuce, Rattrapage, Geste or Image", cookFile(`${SUGAR}\n\n> Astuse : vite.`)],
  ['missing field "title"', cookFile(SUGAR, { title: "" })],
  ['missing field "prep time"', cookFile(SUGAR, { "prep time": "" })],
  ["Invalid YAML", cookFile(SUGAR, { description: "Un essai : le premier." })],
  ["must be 1, 2 or 3", cookFile(SUGAR, { difficulty: 4 })],
  ["from 1 to 24", cookFile(SUGAR, { servings: 25 })],
  ["from 1 to 10", cookFile(SUGAR, { servings: 0, unit: "gâteaux" })],
  ['mould is "ovale 20"', cookFile(SUGAR, { mould: "ovale 20" })],
  ["give its hands-on time", cookFile(`= Cuire\n\n${SUGAR}`)],
  ["open a heading before this step", cookFile(`${SUGAR}\n\n= Cuire (5 min)\n\nCuisez.`)],
  ["no step uses an ingredient", cookFile("Attendez.")],
  ["unknown base recipe", cookFile("@./cremes/absente{1}")],
  ["saved as UTF-8", Buffer.from(cookFile("Mélangez le @sucre{1%g}."), "latin1")],
] as const) {
  test(`a fault names the file and its cause: ${cause}`, () => {
    assert.throws(() => readTrial(source), new RegExp(`essai\\.cook: .*${cause}`));
  });
}

test("one run names every fault of every file", () => {
  const others = { "autre.cook": cookFile("Versez le @lé{1%l}.") };
  const source = cookFile("Mêlez le @sucer{1%g} et la @frine{1%g}.");
  assert.throws(() => readTrial(source, others), /"lé".*\n.*"sucer".*\n.*"frine"/);
});

test("two files with one id are both named", () => {
  const others = { "essaï.cook": cookFile(SUGAR) };
  assert.throws(() => readTrial(cookFile(SUGAR), others), /essai.cook: duplicate id.*essaï.cook/);
});

test("a folder that is not a category is refused", () => {
  const others = { "../glaces/sorbet.cook": cookFile(SUGAR) };
  assert.throws(() => readTrial(cookFile(SUGAR), others), /sorbet.cook: unknown category "glaces"/);
});

test("a cycle of bases is spelt out", () => {
  const others = { "base.cook": cookFile("@./cremes/essai{1}") };
  assert.throws(() => readTrial(cookFile("@./cremes/base{1}"), others), /base → essai → base/);
});
