import { z } from "zod";
import { ingredientSchema, mouldSchema, type Recipe, unitSchema } from "../catalogue";
import { withoutFloatNoise } from "./rounding";

/** How far a mould or an ingredient may take a recipe, in times its base yield. */
export const BATCH_LIMITS = { min: 0.25, max: 10 };

const basisSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("mould"), mould: mouldSchema }),
  z.object({
    kind: z.literal("ingredient"),
    ingredient: ingredientSchema,
    quantity: z.number().positive(),
    unit: unitSchema,
  }),
]);

/** How much of a recipe to make. A basis is shown in place of the fractional yield it gives. */
export const batchSchema = z.object({
  yield: z.number().positive(),
  basis: basisSchema.nullable(),
});
export type Batch = z.infer<typeof batchSchema>;

export type OutOfRange<Limit> = { ok: false; reason: "outOfRange"; min: Limit; max: Limit };

export function isWithinLimits(recipe: Recipe, newYield: number): boolean {
  const times = withoutFloatNoise(newYield / recipe.baseYield);
  return times >= BATCH_LIMITS.min && times <= BATCH_LIMITS.max;
}
