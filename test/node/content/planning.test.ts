import { planBake } from "@mitron/domain/planning";
import fc from "fast-check";
import { recipes } from "./real-catalogue";

// Two days of quarter hours around each change of the clocks, planned ten days ahead.
const servingTimes = fc.sample(
  fc
    .tuple(fc.constantFrom("2027-03-27T12:00", "2027-10-30T12:00"), fc.nat(192))
    .map(([from, quarters]) => new Date(from).getTime() + quarters * 900_000),
  { seed: 9, numRuns: 12 },
);

const plans = recipes.flatMap((recipe) =>
  servingTimes.map((serveAt) => ({
    recipe,
    serveAt,
    ...planBake(recipe, serveAt, serveAt - 10 * 86_400_000),
  })),
);

const plansThatFail = (holds) =>
  plans
    .filter((plan) => !holds(plan))
    .map(({ recipe, serveAt }) => `${recipe.id}, ${new Date(serveAt)}`);
const endOf = (block) => block.wait?.end ?? block.end;

test("every plan keeps the steps in order, each block starting as the last one ends", () => {
  const follows = (block, previous) =>
    !previous || (block.stepIndex >= previous.stepIndex && block.start === endOf(previous));
  expect(
    plansThatFail(({ blocks }) => blocks.every((block, at) => follows(block, blocks[at - 1]))),
  ).toEqual([]);
});

test("every plan keeps each rest and bake within its range", () => {
  const isInRange = ({ recipe, blocks }) => {
    const planned = blocks
      .filter(({ wait }) => wait)
      .map(({ end, wait }) => (wait.end - end) / 1000);
    return recipe.steps
      .flatMap(({ waits }) => waits)
      .every(({ minSec, maxSec }, at) => planned[at] >= minSec && planned[at] <= maxSec);
  };
  expect(plansThatFail(isInRange)).toEqual([]);
});

test("every plan ends on time", () => {
  expect(plansThatFail(({ blocks, serveAt }) => endOf(blocks.at(-1)) === serveAt)).toEqual([]);
});

test("a fraisier for lunch does not get the baker up at six", () => {
  const serveAt = new Date("2027-01-10T13:00").getTime();
  const { blocks } = planBake(
    recipes.find(({ id }) => id === "fraisier"),
    serveAt,
    serveAt - 3 * 86_400_000,
  );
  expect(Math.min(...blocks.map(({ start }) => new Date(start).getHours()))).toBeGreaterThanOrEqual(
    8,
  );
});
