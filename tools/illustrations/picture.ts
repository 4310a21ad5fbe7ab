import type { ColourName } from "./vocabulary/colours";
import type { FormName } from "./vocabulary/forms";
import type { Place } from "./vocabulary/places";
import type { SceneName } from "./vocabulary/scenes";
import type { ToppingName } from "./vocabulary/toppings";

export type Layer = { kind: "colour"; name: ColourName } | { kind: "topping"; name: ToppingName };

/** The mixture or the pastry, as far as it has got. */
export type Subject = { form: FormName; layers: Layer[] };

export type StepPicture = {
  kind: "step";
  /** The recipe whose file holds the step, so that a base is drawn once for all who inline it. */
  recipeId: string;
  categoryId: string;
  scene: SceneName;
  /** Null when the step works on its ingredients alone, or on nothing. */
  subject: Subject | null;
  /** Null leaves the choice to the scene and the form. */
  place: Place | null;
  ingredientIds: string[];
  utensilIds: string[];
  celsius: number | null;
  ovenMode: "fan" | "static" | null;
  seconds: number | null;
};

type IngredientsPicture = { kind: "ingredients"; recipeId: string; ingredientIds: string[] };

export type HeroPicture = {
  kind: "hero";
  recipeId: string;
  categoryId: string;
  /** The recipe's last subject, served on a plate when it has no hero drawing of its own. */
  subject: Subject | null;
};

type CoverPicture = { kind: "cover"; categoryId: string };

/** Everything that a drawing depends on. */
export type Picture = StepPicture | IngredientsPicture | HeroPicture | CoverPicture;
