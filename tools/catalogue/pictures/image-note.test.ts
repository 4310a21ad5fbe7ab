import assert from "node:assert/strict";
import { test } from "node:test";
import { parseImageNote } from "./image-note";

test("a note gives a scene, a subject and a place", () => {
  assert.deepEqual(parseImageNote("fouetter, mousse jaune pâle, cul-de-poule"), {
    scene: "fouetter",
    subject: { form: "mousse", layers: [{ kind: "colour", name: "jaune pâle" }] },
    place: "cul-de-poule",
  });
});

test("a place needs no subject", () => {
  assert.deepEqual(parseImageNote("chemiser, moule"), {
    scene: "chemiser",
    subject: null,
    place: "moule",
  });
});

test("case and accents make no difference", () => {
  assert.deepEqual(
    parseImageNote("ETALER, Gateau dore, poele"),
    parseImageNote("étaler, gâteau doré, poêle"),
  );
});

test("a named subject stands for its form and first layers", () => {
  assert.deepEqual(
    parseImageNote("verser, jaunes blanchis + lait"),
    parseImageNote("verser, mousse jaune pâle + lait"),
  );
});

test("the longest form wins", () => {
  assert.equal(parseImageNote("montrer, tarte fine doré").subject?.form, "tarte fine");
});

test("framboise is a colour and framboises a topping", () => {
  assert.deepEqual(parseImageNote("montrer, tarte framboise + framboises").subject?.layers, [
    { kind: "colour", name: "framboise" },
    { kind: "topping", name: "framboises" },
  ]);
});

test("an unknown layer is named", () => {
  assert.throws(() => parseImageNote("montrer, tarte doré + clous"), /topping "clous"/);
});

test("an unknown place is named", () => {
  assert.throws(() => parseImageNote("montrer, tarte doré, jardin"), /place "jardin"/);
});
