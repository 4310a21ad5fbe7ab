import fc from "fast-check";
import { aLine, anIngredient, aRecipe } from "../../../../test/support/builders";
import type { Recipe } from "../catalogue";
import {
  buildSearchIndex,
  EMPTY_QUERY,
  type SearchQuery,
  searchIndexSchema,
  searchRecipes,
} from ".";

const BOOK: [title: string, ingredients: string[], fields?: Partial<Recipe>][] = [
  ["Tarte aux pommes", ["pomme", "farine"], { categoryId: "tartes", bakeMinutes: 20 }],
  [
    "Tarte aux fraises",
    ["fraise", "poudre d'amandes"],
    { categoryId: "tartes", allergens: ["nuts"] },
  ],
  ["Tarte au citron", ["citron", "œuf"], { categoryId: "tartes", difficulty: 2 }],
  ["Œufs à la neige", ["œuf", "lait entier"], { categoryId: "cremes" }],
  ["Crème brûlée", ["jaune d'œuf"], { categoryId: "cremes", bakeMinutes: 20, restMinutes: 1 }],
  ["Crème d'amande", ["poudre d'amandes"], { categoryId: "cremes", allergens: ["nuts"] }],
  ["Millefeuille", ["farine"]],
  ["Pâte feuilletée", ["farine"]],
  ["Pâte sablée", ["farine"]],
  ["Pâtes de fruits", ["framboise"]],
  ["Paris-brest", ["noisette"]],
  ["Saint-honoré", ["farine"]],
  ["Quatre-quarts", ["farine"]],
  ["Macarons à la framboise", ["framboise", "pâte de pistache"]],
  ["Mendiants", ["chocolat noir", "pistache"]],
  ["Brownies", ["cerneau de noix", "chocolat blanc"], { dishType: "gâteau" }],
  ["Butterbredele", ["farine"]],
];

const index = buildSearchIndex(
  BOOK.map(([title, names, fields]) =>
    aRecipe({
      title,
      ingredientLines: names.map((name) => aLine(anIngredient(name), 100)),
      ...fields,
    }),
  ),
  [...new Set(BOOK.flatMap(([, names]) => names))].map((name) => anIngredient(name)),
);

const search = (query: Partial<SearchQuery>) => searchRecipes(index, { ...EMPTY_QUERY, ...query });

test("the index is unchanged by being saved and validated", () => {
  expect(searchIndexSchema.parse(JSON.parse(JSON.stringify(index)))).toEqual(index);
});

describe("text", () => {
  test("no text finds every recipe", () => {
    expect(search({ text: "  " })).toHaveLength(BOOK.length);
  });

  test.each(["creme", "crème", "CRÈME", "cre\u0300me"])("%s ignores case and accents", (text) => {
    expect(search({ text })).toEqual(["creme-brulee", "creme-d-amande"]);
  });

  test.each(["oeuf", "œuf", "ŒUF"])("%s finds the title, then ingredients by title", (text) => {
    expect(search({ text })).toEqual(["oeufs-a-la-neige", "creme-brulee", "tarte-au-citron"]);
  });

  test.each([
    ["citron tarte", "tarte-au-citron"],
    ["tar cit", "tarte-au-citron"],
    ["tartes aux pommes", "tarte-aux-pommes"],
    ["tarte à la fraise", "tarte-aux-fraises"],
    ["recette de tarte aux citrons", "tarte-au-citron"],
    ["tarte amandes", "tarte-aux-fraises"],
    ["crème d’amandes", "creme-d-amande"],
    ["mille feuille", "millefeuille"],
    ["milles-feuilles", "millefeuille"],
    ["paris brest", "paris-brest"],
    ["parisbrest", "paris-brest"],
    ["St Honoré", "saint-honore"],
    ["4 quarts", "quatre-quarts"],
    ["pâte s", "pate-sablee"],
    ["noix", "brownies"],
    ["gâteau au chocolat", "brownies"],
    ["1000 feuilles", "millefeuille"],
    ["île flottante", "oeufs-a-la-neige"],
    ["bredeles", "butterbredele"],
  ])("%s finds only %s", (text, id) => {
    expect(search({ text })).toEqual([id]);
  });

  test.each([
    "frambiose",
    "framboize",
    "frambose",
    "frammboise",
    "ramboise",
    "rfamboise",
    "gramboise",
    "frambioses",
    "frambio",
  ])("%s is forgiven its typo", (text) => {
    expect(search({ text })).toEqual(["macarons-a-la-framboise", "pates-de-fruits"]);
  });

  test("two typos find nothing", () => {
    expect(search({ text: "franbiose" })).toEqual([]);
  });

  test("a known word is never taken for a typo", () => {
    expect(search({ text: "noir" })).toEqual(["mendiants"]);
  });

  test("one unknown word among known ones finds nothing", () => {
    expect(search({ text: "tarte sans œuf" })).toEqual([]);
  });

  test("a pasted page finds nothing", () => {
    expect(search({ text: "Étalez la pâte, puis enfournez. ".repeat(100_000) })).toEqual([]);
  });

  test("any text gives each recipe at most once", () => {
    const property = fc.property(fc.string({ unit: "binary" }), fc.string(), (text, chip) => {
      const found = [search({ text }), search({ ingredients: [chip] })];
      for (const ids of found) expect(new Set(ids).size).toBe(ids.length);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("filters", () => {
  test("a recipe may be in any of the categories", () => {
    expect(search({ categoryIds: ["tartes", "cremes"] })).toHaveLength(6);
  });

  test("different filters must all hold", () => {
    expect(search({ text: "oeuf", categoryIds: ["tartes"], difficulty: 1 })).toEqual([]);
  });

  test("difficulty is exact", () => {
    expect(search({ difficulty: 2 })).toEqual(["tarte-au-citron"]);
  });

  test("the time limit is inclusive", () => {
    expect(search({ maxMinutes: 30 })).toContain("tarte-aux-pommes");
  });

  test("the time limit counts baking and rest", () => {
    expect(search({ maxMinutes: 30 })).not.toContain("creme-brulee");
  });

  test("an allergen rules out the recipes that hold it", () => {
    expect(search({ text: "tarte", withoutAllergens: ["nuts"] })).toEqual([
      "tarte-au-citron",
      "tarte-aux-pommes",
    ]);
  });
});

describe("ingredient chips", () => {
  test.each(["pistache", "Pistaches"])("%s finds the nut and the paste", (chip) => {
    expect(search({ ingredients: [chip] })).toEqual(["macarons-a-la-framboise", "mendiants"]);
  });

  test("a singular finds a plural", () => {
    expect(search({ ingredients: ["amande"] })).toEqual(["creme-d-amande", "tarte-aux-fraises"]);
  });

  test("part of a word finds nothing", () => {
    expect(search({ ingredients: ["pista"] })).toEqual([]);
  });

  test("every chip must match", () => {
    expect(search({ ingredients: ["pistache", "chocolat"] })).toEqual(["mendiants"]);
  });

  test("a chip's words must be in one ingredient", () => {
    expect(search({ ingredients: ["noir pistache"] })).toEqual([]);
  });

  test("titles do not count", () => {
    expect(search({ ingredients: ["tarte"] })).toEqual([]);
  });
});
