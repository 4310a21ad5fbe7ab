import { z } from "zod";
import { allergenSchema } from "./ingredient";
import { idSchema, mediaKeySchema } from "./keys";

const indexSchema = z.int().nonnegative();
const minutesSchema = z.int().nonnegative();
const centimetresSchema = z.number().positive();

export const unitSchema = z.enum([
  "g",
  "kg",
  "ml",
  "l",
  "piece",
  "tsp",
  "tbsp",
  "pinch",
  "to_taste",
]);
export type Unit = z.infer<typeof unitSchema>;

export const yieldUnitSchema = z.enum(["persons", "cakes", "pieces"]);
export type YieldUnit = z.infer<typeof yieldUnitSchema>;

export const mouldSchema = z.discriminatedUnion("shape", [
  z.object({ shape: z.literal("round"), diameterCm: centimetresSchema }),
  z.object({ shape: z.literal("square"), sideCm: centimetresSchema }),
  z.object({
    shape: z.literal("rectangle"),
    lengthCm: centimetresSchema,
    widthCm: centimetresSchema,
  }),
]);
export type Mould = z.infer<typeof mouldSchema>;

export const ingredientLineSchema = z.object({
  ingredientId: idSchema,
  quantity: z.number().positive().nullable(),
  unit: unitSchema,
  scalable: z.boolean(),
  /** How it is made ready: "tamisée", "froid, en dés". */
  preparation: z.string().nullable(),
  /** Which of the recipe's `preparations` it goes into. */
  preparationIndex: indexSchema,
});
export type IngredientLine = z.infer<typeof ingredientLineSchema>;

/** One heading of a recipe, or of a base that it inlines. */
const preparationSchema = z.object({
  title: z.string().min(1),
  handsOnMinutes: minutesSchema,
  base: z.object({ id: idSchema, title: z.string().min(1) }).nullable(),
});
export type Preparation = z.infer<typeof preparationSchema>;

/** Time that passes at the end of a step. A rest may stretch from `minSec` to `maxSec`. */
const waitSchema = z.object({
  kind: z.enum(["bake", "rest"]),
  minSec: z.int().positive(),
  maxSec: z.int().positive(),
});

const stepSchema = z.object({
  /** From 0. Step 0 lays out all the ingredients. */
  index: indexSchema,
  text: z.string().min(1),
  /** The step's picture, then its video when `mediaType` is "video". */
  mediaKeys: z.tuple([mediaKeySchema], mediaKeySchema),
  mediaType: z.enum(["photo", "video"]),
  pictureAlt: z.string().min(1),
  ingredientIds: z.array(idSchema),
  /** This step's own share, as positions in the recipe's `ingredientLines`. */
  lineIndexes: z.array(indexSchema),
  preparationIndex: indexSchema,
  /** Null too when the wait is longer than a timer can count. */
  suggestedTimerSec: z.int().positive().nullable(),
  waits: z.array(waitSchema),
  tip: z.string().nullable(),
  rescue: z.string().nullable(),
  techniqueId: idSchema.nullable(),
});
export type Step = z.infer<typeof stepSchema>;

export const recipeSchema = z.object({
  id: idSchema,
  categoryId: idSchema,
  title: z.string().min(1),
  description: z.string().min(1),
  dishType: z.string().min(1),
  difficulty: z.literal([1, 2, 3]),
  prepMinutes: minutesSchema,
  bakeMinutes: minutesSchema,
  restMinutes: minutesSchema,
  baseYield: z.number().positive(),
  yieldUnit: yieldUnitSchema,
  /** The one tin or ring that the whole batch fills. */
  mould: mouldSchema.nullable(),
  weightG: z.number().positive().nullable(),
  keeps: z.string().nullable(),
  allergens: z.array(allergenSchema),
  /** Names, as the utensil guide spells them. */
  utensils: z.array(z.string()),
  preparations: z.array(preparationSchema).min(1),
  ingredientLines: z.array(ingredientLineSchema).min(1),
  steps: z.array(stepSchema).min(1),
  heroImageKey: mediaKeySchema,
  thumbnailKey: mediaKeySchema,
  version: z.int().positive(),
});
export type Recipe = z.infer<typeof recipeSchema>;
export type Difficulty = Recipe["difficulty"];

export function totalMinutes(recipe: Recipe): number {
  return recipe.prepMinutes + recipe.bakeMinutes + recipe.restMinutes;
}
