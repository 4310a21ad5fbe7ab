import { z } from "zod";
import { idSchema } from "./keys";

/** In the order of the shopping list. */
export const AISLES = ["dairy", "flours_sugars", "fruit", "chocolate", "other"] as const;
export type Aisle = (typeof AISLES)[number];

export const ALLERGENS = [
  "gluten",
  "eggs",
  "milk",
  "nuts",
  "peanuts",
  "soy",
  "sesame",
  "sulphites",
] as const;
export type Allergen = (typeof ALLERGENS)[number];
export const allergenSchema = z.enum(ALLERGENS);

export const ingredientSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  /** Null for what is never counted, such as flour. */
  plural: z.string().min(1).nullable(),
  aisle: z.enum(AISLES),
  pieceWeightG: z.number().positive().nullable(),
  /** What one piece is called when that is not the ingredient's name: "≈ 4 jaunes". */
  piece: z.object({ name: z.string().min(1), plural: z.string().min(1) }).nullable(),
  allergens: z.array(allergenSchema),
});
export type Ingredient = z.infer<typeof ingredientSchema>;
