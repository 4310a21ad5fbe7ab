import type { Picture } from "../../illustrations/picture";
import { collectFaults, Fault } from "../faults";
import { PROJECT_PATHS } from "../paths";
import { listRecipeFiles, readContent } from "../reading/content";
import { recipeIdOf } from "../reading/recipe-file";
import { OPENING_TEXT, openingPictureOf } from "../reading/source-recipe";

/** Every step of a recipe beside its picture, from the opening step on. */
export async function storyboardOf(
  recipeId: string,
): Promise<{ text: string; picture: Picture }[]> {
  const files = listRecipeFiles(PROJECT_PATHS).filter((file) => recipeIdOf(file) === recipeId);
  const [recipe] = collectFaults((report) => readContent(PROJECT_PATHS, report, files)).recipes;
  if (!recipe) throw new Fault(`No recipe has the id "${recipeId}"`);
  return [
    { text: OPENING_TEXT, picture: openingPictureOf(recipe) },
    ...recipe.steps.map(({ text, picture }) => ({ text, picture })),
  ];
}
