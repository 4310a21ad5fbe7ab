import assert from "node:assert/strict";
import { test } from "node:test";
import { cookFile, readTrial } from "../scratch-project";

const HEAT_MILK = "Chauffez le @lait{1%l} dans une #casserole{}.\n> Image : chauffer, liquide lait";

function lastPictureOf(...steps: string[]) {
  return readTrial(cookFile(steps.join("\n\n"))).steps.at(-1)?.picture;
}

function lastSceneOf(...steps: string[]) {
  const picture = lastPictureOf(...steps);
  assert(picture?.kind === "step");
  return picture;
}

test("a mixture with no place is in the vessel that its step marks", () => {
  assert.equal(
    lastSceneOf(HEAT_MILK, "Versez dans un #bol{}.\n> Image : verser, liquide lait").place,
    "bol",
  );
});

test("a mixture whose step marks no vessel stays in the last one", () => {
  assert.equal(
    lastSceneOf(HEAT_MILK, "Couvrez.\n> Image : couvrir, liquide lait").place,
    "casserole",
  );
});

test("what was just cooked is poured from its saucepan", () => {
  assert.deepEqual(
    lastSceneOf(HEAT_MILK, "Versez dans un #bol{}.\n> Image : verser, liquide lait").utensilIds,
    ["bol", "casserole"],
  );
});

test("a dough is not put in the last vessel", () => {
  assert.equal(
    lastSceneOf(HEAT_MILK, "Étalez.\n> Image : abaisser, abaisse pâte crue").place,
    null,
  );
});

test("a step with no note shows its ingredients", () => {
  assert.deepEqual(lastPictureOf(HEAT_MILK, "Ajoutez le @sucre{1%g}."), {
    kind: "ingredients",
    recipeId: "essai",
    ingredientIds: ["sucre"],
  });
});

test("a step with no note and no ingredient shows the last subject", () => {
  assert.deepEqual(lastSceneOf(HEAT_MILK, "Attendez.").subject, lastSceneOf(HEAT_MILK).subject);
});

test("the oven stays as it was preheated", () => {
  const { celsius, ovenMode } = lastSceneOf(
    "Préchauffez à 170°C, chaleur tournante.\n> Image : préchauffer",
    HEAT_MILK,
    "Enfournez.\n> Image : enfourner, tarte doré",
  );
  assert.deepEqual([celsius, ovenMode], [170, "fan"]);
});
