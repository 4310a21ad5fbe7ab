import { type Catalogue, catalogueSchema } from "./catalogue";
import { baseIdsOf } from "./parts";
import { type Recipe, type Step, totalMinutes } from "./recipe";

type KnownIds = Record<"category" | "ingredient" | "recipe" | "technique" | "utensil", Set<string>>;

/** Checks every row and every reference between rows. Throws at the first fault, naming it. */
export function parseCatalogue(json: unknown): Catalogue {
  const { data: catalogue, error } = catalogueSchema.safeParse(json);
  if (error) refuse(`${error.issues[0]?.path.join(".")}: ${error.issues[0]?.message}`);

  const known: KnownIds = {
    category: uniqueIds("category", catalogue.categories),
    ingredient: uniqueIds("ingredient", catalogue.ingredients),
    recipe: uniqueIds("recipe", catalogue.recipes),
    technique: uniqueIds("technique", catalogue.techniques),
    utensil: uniqueIds("utensil", catalogue.utensils),
  };
  for (const recipe of catalogue.recipes) {
    const fault = unknownReferenceIn(recipe, known) ?? inconsistencyIn(recipe);
    if (fault) refuse(`recipe "${recipe.id}" has ${fault}`);
  }
  if (!indexAgreesWithRecipes(catalogue)) refuse("the search index does not match the recipes");
  return catalogue;
}

function uniqueIds(kind: keyof KnownIds, rows: { id: string }[]): Set<string> {
  const ids = new Set<string>();
  for (const { id } of rows) {
    if (ids.has(id)) refuse(`duplicate ${kind} "${id}"`);
    ids.add(id);
  }
  return ids;
}

function unknownReferenceIn(recipe: Recipe, known: KnownIds): string | null {
  const references: [keyof KnownIds, string[]][] = [
    ["category", [recipe.categoryId]],
    ["recipe", baseIdsOf(recipe)],
    ["ingredient", recipe.ingredientLines.map((line) => line.ingredientId)],
    ["ingredient", recipe.steps.flatMap((step) => step.ingredientIds)],
    ["technique", recipe.steps.flatMap((step) => step.techniqueId ?? [])],
  ];
  for (const [kind, ids] of references) {
    const unknown = ids.find((id) => !known[kind].has(id));
    if (unknown) return `an unknown ${kind} "${unknown}"`;
  }
  return null;
}

function inconsistencyIn(recipe: Recipe): string | null {
  const { ingredientLines, preparations, steps } = recipe;
  if ([...ingredientLines, ...steps].some((row) => row.preparationIndex >= preparations.length)) {
    return "a line or step outside its preparations";
  }
  if (steps.some((step) => step.lineIndexes.some((index) => index >= ingredientLines.length))) {
    return "a step that points past its ingredient lines";
  }
  if (steps.some((step, position) => step.index !== position)) return "steps out of order";
  if (steps.some((step) => step.waits.some((wait) => wait.maxSec < wait.minSec))) {
    return "a wait that ends before it starts";
  }
  return steps.every(hasMediaOfItsType) ? null : "a step whose media do not match its type";
}

function hasMediaOfItsType({ mediaKeys: [picture, video], mediaType }: Step): boolean {
  return picture.endsWith(".webp") && (mediaType === "photo" || video?.endsWith(".mp4") === true);
}

function indexAgreesWithRecipes({ searchIndex, recipes }: Catalogue): boolean {
  const entries = new Map(searchIndex.recipes.map((entry) => [entry.id, entry]));
  return (
    searchIndex.recipes.length === recipes.length &&
    recipes.every((recipe) => {
      const entry = entries.get(recipe.id);
      return (
        entry?.categoryId === recipe.categoryId &&
        entry.difficulty === recipe.difficulty &&
        entry.minutes === totalMinutes(recipe) &&
        entry.allergens.join() === recipe.allergens.join()
      );
    })
  );
}

function refuse(cause: string): never {
  throw new Error(`Invalid catalogue: ${cause}`);
}
