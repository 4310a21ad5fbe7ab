import assert from "node:assert/strict";
import { mock, test } from "node:test";
import sharp from "sharp";
import { drawOnDemand } from "../../../dev/server/draw-on-demand.mjs";
import { buildCatalogue } from "../build";
import { cookFile, scratchProject } from "../scratch-project";
import { keyOf, render } from "./originals";

const paths = scratchProject({
  "sirop.cook": cookFile("Chauffez le @sucre{100%g}.\n> Image : chauffer, sirop caramel"),
});
const [recipe] = (await buildCatalogue(paths, { keyOf, render })).recipes;

test("the development server draws a picture that no build has made", async () => {
  const file = await drawOnDemand(paths, { keyOf, render })(recipe.heroImageKey);
  assert.equal((await sharp(file?.path).metadata()).width, 1080);
});

test("a picture is drawn once, however often it is asked for", async () => {
  const counted = mock.fn(render);
  const find = drawOnDemand(paths, { keyOf, render: counted });
  const [key] = recipe.steps[1].mediaKeys;

  await Promise.all([find(key), find(key)]);
  await find(key);

  assert.equal(counted.mock.callCount(), 1);
});

test("a key that the catalogue does not name has no file", async () => {
  assert.equal(await drawOnDemand(paths, { keyOf, render })("absent.webp"), null);
});
