import {
  type ShoppingList,
  shoppingItemSchema,
  shoppingRecipeSchema,
} from "@mitron/domain/shopping";
import { timerSchema } from "@mitron/domain/timers";
import { z } from "zod";
import type { Collection } from "./collection";
import {
  draftSchema,
  favouriteSchema,
  noteSchema,
  planSchema,
  progressSchema,
  type Settings,
  settingsSchema,
  shareRecordSchema,
} from "./records";

const shopping: Collection<ShoppingList> = {
  key: "shopping",
  schema: z.object({ recipes: z.array(shoppingRecipeSchema), items: z.array(shoppingItemSchema) }),
  salvage: (data) => ({
    recipes: goodRecords(shoppingRecipeSchema, fieldsOf(data).recipes),
    items: goodRecords(shoppingItemSchema, fieldsOf(data).items),
  }),
};

const settings: Collection<Settings> = {
  key: "settings",
  schema: settingsSchema,
  salvage(data) {
    const goodFields = Object.entries(fieldsOf(data)).filter(
      ([name, value]) => settingsSchema.safeParse({ [name]: value }).success,
    );
    return settingsSchema.parse(Object.fromEntries(goodFields));
  },
};

/** Everything that the app stores for its user. docs/data.md describes the format. */
export const COLLECTIONS = {
  favourites: listOf("favourites", favouriteSchema),
  notes: listOf("notes", noteSchema),
  noteDrafts: listOf("note-drafts", draftSchema),
  progress: listOf("progress", progressSchema),
  plans: listOf("plans", planSchema),
  timers: listOf("timers", timerSchema),
  shares: listOf("shares", shareRecordSchema),
  captionDrafts: listOf("caption-drafts", draftSchema),
  shopping,
  settings,
};

function listOf<Row>(key: string, rowSchema: z.ZodType<Row>): Collection<Row[]> {
  return { key, schema: z.array(rowSchema), salvage: (data) => goodRecords(rowSchema, data) };
}

function goodRecords<Row>(rowSchema: z.ZodType<Row>, data: unknown): Row[] {
  if (!Array.isArray(data)) return [];
  return data
    .map((row) => rowSchema.safeParse(row))
    .flatMap((result) => (result.success ? [result.data] : []));
}

function fieldsOf(data: unknown): Record<string, unknown> {
  return z.record(z.string(), z.unknown()).catch({}).parse(data);
}
