import { z } from "zod";
import { idSchema, ingredientLineSchema, ingredientSchema, yieldUnitSchema } from "../catalogue";
import { batchSchema } from "../quantities";

const copiedLineSchema = ingredientLineSchema
  .pick({ quantity: true, unit: true, scalable: true })
  .extend({ ingredient: ingredientSchema });
export type CopiedLine = z.infer<typeof copiedLineSchema>;

/** A chip. It copies what it needs of its recipe, and so outlives that recipe's withdrawal. */
export const shoppingRecipeSchema = batchSchema.extend({
  id: z.string().min(1),
  recipeId: idSchema,
  addedAt: z.number(),
  title: z.string().min(1),
  baseYield: z.number().positive(),
  yieldUnit: yieldUnitSchema,
  lines: z.array(copiedLineSchema),
  withdrawn: z.boolean(),
  /** By line key, the size that "Clear ticked" took off the list. */
  bought: z.record(z.string(), z.number().nonnegative()),
});
export type ShoppingRecipe = z.infer<typeof shoppingRecipeSchema>;

/** A free item (`customName`), a deleted line (`manualOverride`), or else a line's tick. */
export const shoppingItemSchema = z.object({
  id: z.string().min(1),
  lineKey: z.string().min(1),
  ingredientId: idSchema.nullable(),
  customName: z.string().min(1).nullable(),
  customQuantity: z.string().min(1).nullable(),
  checked: z.boolean(),
  /** The line's size when it was ticked, from which its shortfall is derived. */
  checkedSize: z.number().nonnegative(),
  manualOverride: z.boolean(),
  /** The chips whose share a deletion hides. */
  hiddenChipIds: z.array(z.string()),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;

/** Holds no totals: they are derived from the chips. */
export type ShoppingList = { recipes: ShoppingRecipe[]; items: ShoppingItem[] };

export const EMPTY_LIST: ShoppingList = { recipes: [], items: [] };

export function newItem(
  fields: Pick<ShoppingItem, "id" | "lineKey"> & Partial<ShoppingItem>,
): ShoppingItem {
  return {
    ingredientId: null,
    customName: null,
    customQuantity: null,
    checked: false,
    checkedSize: 0,
    manualOverride: false,
    hiddenChipIds: [],
    ...fields,
  };
}

export function isFreeItem(item: ShoppingItem): item is ShoppingItem & { customName: string } {
  return item.customName !== null;
}

/** The free item or the tick of each line that has one. */
export function itemsByLine(list: ShoppingList): Map<string, ShoppingItem> {
  const shown = list.items.filter((item) => !item.manualOverride);
  return new Map(shown.map((item) => [item.lineKey, item]));
}
