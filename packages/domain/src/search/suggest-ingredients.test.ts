import { aLine, anIngredient, aRecipe } from "../../../../test/support/builders";
import { buildSearchIndex, suggestIngredients } from ".";

const powder = anIngredient("poudre d'amandes");
const others = ["amande", "pâte d'amande", "œuf"].map((name) => anIngredient(name));

const index = buildSearchIndex(
  [
    aRecipe({ title: "Financiers", ingredientLines: [aLine(powder, 100)] }),
    aRecipe({
      title: "Stollen",
      ingredientLines: [powder, ...others].map((one) => aLine(one, 100)),
    }),
  ],
  [...others, powder, anIngredient("kirsch")],
);

test("names that start with the text come first, then the most used", () => {
  expect(suggestIngredients(index, "aman")).toEqual([
    "amande",
    "poudre d'amandes",
    "pâte d'amande",
  ]);
});

test.each(["oe", "Œufs", "ouef"])("%s suggests the name as the catalogue spells it", (typed) => {
  expect(suggestIngredients(index, typed)).toEqual(["œuf"]);
});

test("an ingredient that no recipe uses is not suggested", () => {
  expect(suggestIngredients(index, "kirsch")).toEqual([]);
});

test("nothing is suggested before a letter is typed", () => {
  expect(suggestIngredients(index, " ")).toEqual([]);
});
