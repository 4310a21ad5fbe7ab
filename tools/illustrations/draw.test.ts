import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { drawPicture } from "./draw";
import { load } from "./load";
import type { HeroPicture } from "./picture";
import { rasterise } from "./rasterise";
import { FORMS } from "./vocabulary/forms";
import { PLACES } from "./vocabulary/places";
import { SCENES } from "./vocabulary/scenes";
import { TOPPINGS } from "./vocabulary/toppings";

const fraisier: HeroPicture = {
  kind: "hero",
  categoryId: "gateaux-classiques",
  recipeId: "fraisier",
  subject: null,
};

const newTart: HeroPicture = {
  kind: "hero",
  categoryId: "pates-et-tartes",
  recipeId: "tarte-nouvelle",
  subject: { form: "tarte", layers: [{ kind: "topping", name: "fraises" }] },
};

test("a picture is the same whatever was drawn before it", async () => {
  const first = await drawPicture(fraisier);
  await drawPicture(newTart);
  assert.equal(await drawPicture(fraisier), first);
});

test("a picture defines exactly what it refers to, once", async () => {
  const svg = await drawPicture(fraisier);
  const defined = svg.match(/(?<= id=")\w+/g) ?? [];
  const mentioned = new Set(svg.match(/(?<=#)_\w+/g));
  assert.notEqual(defined.length, 0);
  assert.deepEqual(defined.toSorted(), [...mentioned].toSorted());
});

test("no number keeps the digits that differ between machines", async () => {
  assert.doesNotMatch(await drawPicture(fraisier), /\.\d{4}|\de-\d/);
});

test("a recipe with no hero of its own shows its subject", async () => {
  assert.notEqual(await drawPicture(newTart), await drawPicture({ ...newTart, subject: null }));
});

test("a picture becomes a 4:3 WebP of the width asked for", async () => {
  const { format, width, height } = await sharp(
    await rasterise(await drawPicture(fraisier), 360),
  ).metadata();
  assert.deepEqual({ format, width, height }, { format: "webp", width: 360, height: 270 });
});

test("every word of the vocabulary has a drawing", async () => {
  await assert.doesNotReject(
    Promise.all([
      ...Object.keys(SCENES).map((word) => load("scenes", word)),
      ...Object.keys(FORMS).map((word) => load("forms", word)),
      ...TOPPINGS.map((word) => load("toppings", word)),
      ...PLACES.map((word) => load("places", word)),
    ]),
  );
});

test("a word with no drawing is refused by name", async () => {
  await assert.rejects(load("videos", "jongler"), /draws "jongler"/);
});
