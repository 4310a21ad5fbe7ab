import type { Layer, Picture, StepPicture, Subject } from "../../illustrations/picture";
import type { Tables } from "../reading/tables";
import { typesetSentence } from "../reading/typography";
import { CHOCOLATE_PHRASES, COLOUR_WORDS } from "./colour-words";
import { nounPhraseOf } from "./noun-phrases";
import { PLACE_WORDS, SCENE_WORDS } from "./scene-words";
import { isMixture, OVEN_SCENES } from "./staging";

const MOST_INGREDIENTS_NAMED = 6;
const frenchList = new Intl.ListFormat("fr");

/** What a screen reader says of a step's picture: "Un rouleau passe sur un disque de pâte." */
export function pictureAltOf(picture: Picture, tables: Tables): string {
  if (picture.kind === "hero" || picture.kind === "cover") return `${SCENE_WORDS.présenter}.`;

  const ingredients = listIngredients(picture.ingredientIds, tables);
  if (picture.kind === "ingredients") {
    return typesetSentence(`Les ingrédients sur le plan de travail : ${ingredients}.`);
  }
  const scene = describeScene(picture, ingredients);
  if (!mixesIngredientsIn(picture)) return typesetSentence(`${scene}.`);
  const heading = picture.ingredientIds.length > 1 ? "Ingrédients ajoutés" : "Ingrédient ajouté";
  return typesetSentence(`${scene}. ${heading} : ${ingredients}.`);
}

function mixesIngredientsIn({ scene, subject, ingredientIds }: StepPicture): boolean {
  return ingredientIds.length > 0 && isMixture(subject) && scene !== "tremper";
}

function describeScene(
  { scene, subject, place, celsius }: StepPicture,
  ingredients: string,
): string {
  const fallback = ingredients ? `les ingrédients (${ingredients})` : "la préparation";
  // The subject of a soak is the bath, not what soaks in it.
  const worked = subject && scene !== "tremper" ? describeSubject(subject) : fallback;
  if (scene === "pocher" && isMixture(subject)) {
    return `On remplit une poche à douille avec ${worked}`;
  }
  const action = SCENE_WORDS[scene].replace("…", worked);
  const isOven = OVEN_SCENES.includes(scene);
  const where = place && scene !== "démouler" ? ` ${PLACE_WORDS[place]}` : "";
  const heat = celsius !== null && (isOven || scene === "mesurer") ? `, à ${celsius} °C` : "";
  return action + where + heat;
}

function describeSubject({ form, layers }: Subject): string {
  const toppings = frenchList.format(new Set(layers.flatMap(describeTopping)));
  const noun = nameSubject({ form, layers });
  if (!toppings) return noun;
  return form === "vrac" || form === "fruits" ? toppings : `${noun} avec ${toppings}`;
}

/** Only a mixture is given its colour, since it has no shape to tell it from another. */
function nameSubject(subject: Subject): string {
  if (isEmptyShell(subject)) return "un fond de tarte";
  const [body] = subject.layers;
  const chocolate = body?.name.startsWith("chocolat") && CHOCOLATE_PHRASES[subject.form];
  if (chocolate) return chocolate;
  const noun = nounPhraseOf(subject.form);
  return isMixture(subject) && body?.kind === "colour"
    ? `${noun} ${COLOUR_WORDS[body.name]}`
    : noun;
}

function isEmptyShell({ form, layers }: Subject): boolean {
  if (form !== "tarte" && form !== "tarte haute") return false;
  return layers.slice(1).every(({ name }) => name === "trous" || name === "billes de cuisson");
}

function describeTopping(layer: Layer): string[] {
  return layer.kind === "topping" ? [nounPhraseOf(layer.name)] : [];
}

function listIngredients(ids: string[], tables: Tables): string {
  const names = ids.map(tables.ingredients.find).map(({ name, plural }) => plural ?? name);
  const others = names.length > MOST_INGREDIENTS_NAMED ? ["d'autres encore"] : [];
  return frenchList.format([...names.slice(0, MOST_INGREDIENTS_NAMED), ...others]);
}
