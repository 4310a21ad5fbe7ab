import { describeLine, scaleLine, YIELD_LIMITS } from "@mitron/domain/quantities";
import { foldWords } from "@mitron/domain/text";
import {
  catalogue,
  gramsOf,
  idsOfRecipesThat,
  ingredientOf,
  ownSteps,
  recipes,
  stepsThat,
} from "./real-catalogue";

test("there are at least 200 recipes", () => {
  expect(recipes.length).toBeGreaterThanOrEqual(200);
});

test("every recipe says how it keeps", () => {
  expect(idsOfRecipesThat((recipe) => !recipe.keeps)).toEqual([]);
});

test("every recipe has two tips of its own", () => {
  expect(
    idsOfRecipesThat((recipe) => ownSteps(recipe).filter(({ tip }) => tip).length < 2),
  ).toEqual([]);
});

test("every ingredient line is used in exactly one written step", () => {
  const usedLines = (recipe) => recipe.steps.slice(1).flatMap((step) => step.lineIndexes);
  expect(
    idsOfRecipesThat(
      (recipe) => String(usedLines(recipe)) !== String([...recipe.ingredientLines.keys()]),
    ),
  ).toEqual([]);
});

test("no step gives a weight or a volume as plain text, but for one piece's", () => {
  const amount = /\d\s(g|kg|ml|cl|l)\b/;
  const onePiece = /chacun|pièce|\d\s(g|ml) par |\bune? [^,.]+ de \d+\sg/;
  expect(stepsThat(({ text }) => amount.test(text) && !onePiece.test(text))).toEqual([]);
});

test("no step counts its pieces in plain text", () => {
  const numberWithoutUnit =
    /\d\s(?!(g|ml|litres|mm|cm|°C|h|min|s|à|ou|et|sur|jours|minutes|heures|secondes|degrés)(?!\p{L}))\p{L}/u;
  expect(stepsThat(({ text }) => numberWithoutUnit.test(text.replace(/\d+\sh\s\d+/g, "")))).toEqual(
    [],
  );
});

test("every step that uses the oven gives its temperature", () => {
  const usesOven = ({ text, waits, pictureAlt }) =>
    /Préchauffez/.test(text) ||
    (waits.some(({ kind }) => kind === "bake") && /\bfour\b/.test(pictureAlt));
  expect(stepsThat(usesOven).length).toBeGreaterThan(200);
  expect(stepsThat((step) => usesOven(step) && !/\d\s°C/.test(step.text))).toEqual([]);
});

test.each([
  ["persons", 30, 300],
  ["pieces", 2, 260],
  ["cakes", 100, 2500],
])("the ingredients for one of a recipe's %s weigh from %d to %d g", (unit, least, most) => {
  const isImplausible = (recipe) => {
    const grams = gramsOf(recipe.ingredientLines) / recipe.baseYield;
    return recipe.yieldUnit === unit && (grams < least || grams > most);
  };
  expect(idsOfRecipesThat(isImplausible)).toEqual([]);
});

test.each(["min", "max"])("no amount shows as 0 or NaN at the %s yield", (end) => {
  const shown = recipes.flatMap(({ ingredientLines, baseYield, yieldUnit }) =>
    ingredientLines.map((line) =>
      describeLine(
        scaleLine(line, baseYield, YIELD_LIMITS[yieldUnit][end]),
        ingredientOf(line),
        "fr",
      ),
    ),
  );
  expect(shown.filter((text) => /^0?\s|NaN|undefined/.test(text))).toEqual([]);
});

test("no recipe shares a quarter of its wording with another", () => {
  const wordings = recipes.map((recipe) => {
    const words = foldWords(
      ownSteps(recipe)
        .map(({ text }) => text)
        .join(" "),
    );
    return {
      id: recipe.id,
      phrases: new Set(words.map((_, start) => words.slice(start, start + 4).join(" "))),
    };
  });
  const nearCopies = wordings.flatMap(({ id, phrases }) =>
    wordings
      .filter(
        (other) =>
          other.id !== id &&
          [...phrases].filter((phrase) => other.phrases.has(phrase)).length > phrases.size / 4,
      )
      .map((other) => `${id} and ${other.id}`),
  );
  expect(nearCopies).toEqual([]);
});

test("every lesson is practised in a recipe", () => {
  const practised = new Set(recipes.flatMap(({ steps }) => steps.map((step) => step.techniqueId)));
  expect(catalogue.techniques.filter(({ id }) => !practised.has(id))).toEqual([]);
});

test("every lesson has its video", () => {
  expect(catalogue.techniques.filter(({ video }) => !video).map(({ id }) => id)).toEqual([]);
});
