import type { Layer, Picture, StepPicture, Subject } from "../../illustrations/picture";
import { MIXTURE_FORMS } from "../../illustrations/vocabulary/forms";
import type { Tables } from "../reading/tables";
import { typesetSentence } from "../reading/typography";
import { CHOCOLATE_PHRASES } from "./colour-words";
import { nounPhraseOf } from "./noun-phrases";
import { PLACE_WORDS, SCENE_WORDS } from "./scene-words";
import { OVEN_SCENES } from "./staging";

const MOST_INGREDIENTS_NAMED = 6;
const frenchList = new Intl.ListFormat("fr");

/** What a screen reader says of a step's picture: "Un fouet bat une mousse dans un cul-de-poule." */
export function pictureAltOf(picture: Picture, tables: Tables): string {
  if (picture.kind === "hero" || picture.kind === "cover") return `${SCENE_WORDS.présenter}.`;

  const ingredients = listIngredients(picture.ingredientIds, tables);
  if (picture.kind === "ingredients") {
    return typesetSentence(`Les ingrédients sur le plan de travail : ${ingredients}.`);
  }
  return typesetSentence(`${describeScene(picture, ingredients)}.`);
}

function describeScene(
  { scene, subject, place, celsius }: StepPicture,
  ingredients: string,
): string {
  const fallback = ingredients ? `les ingrédients (${ingredients})` : "la préparation";
  // The subject of a soak is the bath, not what soaks in it.
  const worked = subject && scene !== "tremper" ? describeSubject(subject) : fallback;
  if (scene === "pocher" && subject && subject.form in MIXTURE_FORMS) {
    return `On remplit une poche à douille avec ${worked}`;
  }
  const action = SCENE_WORDS[scene].replace("…", worked);
  const isOven = OVEN_SCENES.includes(scene);
  const where = place && scene !== "démouler" ? ` ${PLACE_WORDS[place]}` : "";
  const heat = celsius !== null && (isOven || scene === "mesurer") ? `, à ${celsius} °C` : "";
  return action + where + heat;
}

/** Most colours are left out: their names tell the painter a shade, not the cook an ingredient. */
function describeSubject({ form, layers }: Subject): string {
  const toppings = frenchList.format(new Set(layers.flatMap(describeTopping)));
  const noun = nameSubject({ form, layers });
  if (!toppings) return noun;
  return form === "vrac" || form === "fruits" ? toppings : `${noun} avec ${toppings}`;
}

function nameSubject(subject: Subject): string {
  if (isEmptyShell(subject)) return "un fond de tarte";
  const isChocolate = subject.layers[0]?.name.startsWith("chocolat");
  return (isChocolate && CHOCOLATE_PHRASES[subject.form]) || nounPhraseOf(subject.form);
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
