import assert from "node:assert/strict";
import { test } from "node:test";
import { arrange } from "./ingredients/arrangement";
import { PLAIN_JAR } from "./ingredients/containers/jar";
import { PORTION_SIZE } from "./ingredients/ingredient";
import { times } from "./kit/maths";
import { HEIGHT, WIDTH } from "./kit/svg";
import { load, loadIngredients } from "./load";

const COUNTS = times(25, (index) => index + 1);

test("a product with no drawing shows as a plain jar", async () => {
  assert.equal(await load("ingredients", "poudre-de-perlimpinpin"), PLAIN_JAR);
});

test("every ingredient of a recipe gets a spot of its own", () => {
  for (const count of COUNTS) {
    const { rows } = arrange(times(count, () => PLAIN_JAR));
    assert.equal(new Set(rows.flat().map(({ at }) => at.join())).size, count);
  }
});

test("no ingredient is set out beyond the edge of the picture", () => {
  for (const count of COUNTS) {
    const { rows, scale } = arrange(times(count, () => PLAIN_JAR));
    const reach = (PORTION_SIZE / 2) * scale;
    const outside = rows
      .flat()
      .filter(
        ({ at: [x, y] }) => x < reach || x > WIDTH - reach || y < reach || y > HEIGHT - reach / 2,
      );
    assert.deepEqual(outside, []);
  }
});

test("ingredients are set out from the tallest to the lowest", async () => {
  const { rows } = arrange(await loadIngredients(["beurre", "sucre", "lait-entier"]));
  assert.deepEqual(
    rows.flat().map(({ item }) => item.id),
    ["lait-entier", "sucre", "beurre"],
  );
});
