import { z } from "zod";
import { searchIndexSchema } from "../search/search-index";
import { ingredientSchema } from "./ingredient";
import { idSchema, mediaKeySchema } from "./keys";
import { techniqueSchema, utensilSchema } from "./lessons";
import { recipeSchema } from "./recipe";

const categorySchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  sortOrder: z.int(),
  coverImageKey: mediaKeySchema,
});
export type Category = z.infer<typeof categorySchema>;

/** The body of `GET /catalogue/version`. */
export const catalogueVersionSchema = z.object({ version: z.int().positive() });

/** The body of `GET /catalogue`. */
export const catalogueSchema = catalogueVersionSchema.extend({
  categories: z.array(categorySchema).min(1),
  ingredients: z.array(ingredientSchema).min(1),
  recipes: z.array(recipeSchema).min(1),
  techniques: z.array(techniqueSchema),
  utensils: z.array(utensilSchema),
  searchIndex: searchIndexSchema,
  /** Bytes by media key. A picture that has not been drawn yet has no entry. */
  mediaSizes: z.record(mediaKeySchema, z.int().positive()),
});
export type Catalogue = z.infer<typeof catalogueSchema>;
