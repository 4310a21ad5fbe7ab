import type {
  Catalogue,
  Ingredient,
  IngredientLine,
  Recipe,
  Step,
  Unit,
} from "@mitron/domain/catalogue";
import { buildSearchIndex } from "@mitron/domain/search";
import { foldWords } from "@mitron/domain/text";

/** Its id follows its name, as in the catalogue. */
export function anIngredient(name: string, fields: Partial<Ingredient> = {}): Ingredient {
  return {
    id: idOf(name),
    name,
    plural: null,
    aisle: "other",
    pieceWeightG: null,
    piece: null,
    allergens: [],
    ...fields,
  };
}

export const butter = anIngredient("beurre", { aisle: "dairy" });
export const milk = anIngredient("lait entier", { aisle: "dairy" });
export const egg = anIngredient("œuf", { aisle: "dairy", plural: "œufs", pieceWeightG: 50 });
export const yolk = anIngredient("jaune d'œuf", {
  aisle: "dairy",
  plural: "jaunes d'œufs",
  pieceWeightG: 20,
  piece: { name: "jaune", plural: "jaunes" },
});
export const white = anIngredient("blanc d'œuf", {
  aisle: "dairy",
  plural: "blancs d'œufs",
  pieceWeightG: 30,
  piece: { name: "blanc", plural: "blancs" },
});
export const flour = anIngredient("farine", { aisle: "flours_sugars" });
export const sugar = anIngredient("sucre", { aisle: "flours_sugars" });
export const almond = anIngredient("amande", { aisle: "fruit", plural: "amandes" });
export const lemon = anIngredient("citron", { aisle: "fruit", plural: "citrons" });
export const salt = anIngredient("sel");
export const rum = anIngredient("rhum");
export const vanilla = anIngredient("gousse de vanille", { plural: "gousses de vanille" });
export const gelatine = anIngredient("gélatine", {
  pieceWeightG: 2,
  piece: { name: "feuille", plural: "feuilles" },
});

export const pantry = [
  butter,
  milk,
  egg,
  yolk,
  white,
  flour,
  sugar,
  almond,
  lemon,
  salt,
  rum,
  vanilla,
  gelatine,
];

export function aLine(
  ingredient: Ingredient,
  quantity: number | null,
  unit: Unit = "g",
  fields: Partial<IngredientLine> = {},
): IngredientLine {
  return {
    ingredientId: ingredient.id,
    quantity,
    unit,
    scalable: true,
    preparation: null,
    preparationIndex: 0,
    ...fields,
  };
}

export function aStep(fields: Partial<Step> = {}): Step {
  return {
    index: 0,
    text: "Mélangez.",
    mediaKeys: ["step.webp"],
    mediaType: "photo",
    pictureAlt: "Un fouet dans un cul-de-poule",
    ingredientIds: [],
    lineIndexes: [],
    preparationIndex: 0,
    suggestedTimerSec: null,
    waits: [],
    tip: null,
    rescue: null,
    techniqueId: null,
    ...fields,
  };
}

/** Serves six. Its id follows its title, and its steps are numbered in the order given. */
export function aRecipe(fields: Partial<Recipe> = {}): Recipe {
  const { title = "Sablés", steps = [aStep()] } = fields;
  return {
    id: idOf(title),
    categoryId: "mignardises",
    title,
    description: "Une recette d'essai.",
    dishType: "biscuit",
    difficulty: 1,
    prepMinutes: 10,
    bakeMinutes: 0,
    restMinutes: 0,
    baseYield: 6,
    yieldUnit: "persons",
    mould: null,
    weightG: null,
    keeps: null,
    allergens: [],
    utensils: [],
    preparations: [{ title: "Préparer", handsOnMinutes: 10, base: null }],
    ingredientLines: [aLine(flour, 250)],
    heroImageKey: "hero.webp",
    thumbnailKey: "thumbnail.webp",
    version: 1,
    ...fields,
    steps: steps.map((step, index) => ({ ...step, index })),
  };
}

function idOf(name: string): string {
  return foldWords(name).join("-");
}

/** Valid unless `fields` makes it otherwise. Its search index follows its recipes. */
export function aCatalogue(fields: Partial<Catalogue> = {}): Catalogue {
  const { recipes = [aRecipe()] } = fields;
  return {
    version: 12,
    categories: [
      { id: "mignardises", name: "Mignardises", sortOrder: 0, coverImageKey: "cover.webp" },
    ],
    ingredients: pantry,
    recipes,
    techniques: [],
    utensils: [],
    searchIndex: buildSearchIndex(recipes, pantry),
    mediaSizes: {},
    ...fields,
  };
}
