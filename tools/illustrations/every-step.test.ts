import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { collectFaults } from "../catalogue/faults";
import { PROJECT_PATHS } from "../catalogue/paths";
import { readContent } from "../catalogue/reading/content";
import { openingPictureOf } from "../catalogue/reading/source-recipe";
import { drawPicture } from "./draw";
import { rasterise } from "./rasterise";

const SAMPLE_EVERY = 100;
/** In levels out of 255. */
const LEAST_CONTRAST = 15;

const { recipes } = collectFaults((report) => readContent(PROJECT_PATHS, report));
const pictures = recipes.flatMap((recipe) => [
  openingPictureOf(recipe),
  ...recipe.steps.map(({ picture }) => picture).filter(({ recipeId }) => recipeId === recipe.id),
]);

test("the scene of every step builds, with no missing number", async () => {
  assert.ok(pictures.length > 2800);
  for (const picture of pictures) {
    assert.ok(!/NaN|Infinity|undefined/.test(await drawPicture(picture)), JSON.stringify(picture));
  }
});

test("a sample of the steps rasterises to pictures with something in them", async () => {
  for (const picture of pictures.filter((_, position) => position % SAMPLE_EVERY === 0)) {
    const { channels } = await sharp(await rasterise(await drawPicture(picture), 240)).stats();
    assert.ok(
      channels.some(({ stdev }) => stdev > LEAST_CONTRAST),
      JSON.stringify(picture),
    );
  }
});
