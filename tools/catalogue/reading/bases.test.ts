import assert from "node:assert/strict";
import { test } from "node:test";
import { cookFile, readTrial } from "../scratch-project";
import { preparationsOf, timesOf } from "./source-recipe";

const bases = {
  "creme.cook": cookFile(
    `= Cuire (5 min)

Chauffez le @lait{500%ml} et le @beurre{=10%g} ~cuisson{2%min}.

= Refroidir (3 min)

Réservez ~repos{2-24%h}.`,
    { title: "Crème" },
  ),
  "mousse.cook": cookFile("@./cremes/creme{0.5}(Cuire)\n\nFouettez.", { title: "Mousse" }),
};

const stepsOf = (body: string) => readTrial(cookFile(body), bases).steps;
const quantitiesOf = (body: string) =>
  stepsOf(body).flatMap((step) => step.lines.map((line) => line.quantity));

test("half a base halves only its scalable lines", () => {
  assert.deepEqual(quantitiesOf("@./cremes/creme{0.5}"), [250, 10]);
});

test("half a base takes as long as a whole one", () => {
  const times = timesOf(stepsOf("@./cremes/creme{0.5}\n\nServez."));
  assert.deepEqual(times, { prepMinutes: 18, bakeMinutes: 2, restMinutes: 120 });
});

test("shares multiply through a base of a base", () => {
  assert.deepEqual(quantitiesOf("@./cremes/mousse{1/2}"), [125, 10]);
});

test("a base stops after the heading named", () => {
  const headings = stepsOf("@./cremes/creme{1}(cuire)").map((step) => step.preparation.title);
  assert.deepEqual(headings, ["Cuire"]);
});

test("a heading belongs to the recipe whose file holds it", () => {
  const holders = preparationsOf(stepsOf("@./cremes/mousse{1}\n\nServez.")).map(
    ({ base }) => base?.id,
  );
  assert.deepEqual(holders, ["creme", "mousse", undefined]);
});

test("a base made twice counts its hands-on time twice", () => {
  assert.equal(timesOf(stepsOf("@./cremes/creme{1}\n\n@./cremes/creme{1}")).prepMinutes, 16);
});

test("a base inside a sentence comes before the step and reads as its title", () => {
  const texts = stepsOf("Étalez la @./cremes/creme{1}(Cuire).").map((step) => step.text);
  assert.deepEqual(texts, ["Chauffez le lait et le beurre 2\u00a0min.", "Étalez la crème."]);
});
