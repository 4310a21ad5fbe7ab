import { planBlockSchema } from "@mitron/domain/planning";
import { batchSchema } from "@mitron/domain/quantities";
import { TIMER_SOUNDS } from "@mitron/domain/services";
import { z } from "zod";

// Times are epoch milliseconds. A record keeps its recipe's title, in case that is withdrawn.

const forRecipeSchema = z.object({ recipeId: z.string(), title: z.string() });
export type ForRecipe = z.infer<typeof forRecipeSchema>;

export const favouriteSchema = forRecipeSchema.extend({ createdAt: z.number() });

export const noteSchema = forRecipeSchema.extend({ text: z.string(), updatedAt: z.number() });

/** Text typed but not yet saved or sent. */
export const draftSchema = z.object({ recipeId: z.string(), text: z.string() });

export const progressSchema = forRecipeSchema.extend({
  batch: batchSchema,
  stepIndex: z.int().nonnegative(),
  /** Cooked to the end, or put away from Home. */
  isFinished: z.boolean(),
  updatedAt: z.number(),
});

export const planSchema = forRecipeSchema.extend({
  batch: batchSchema,
  serveAt: z.number(),
  blocks: z.array(planBlockSchema),
  hasReminders: z.boolean(),
  updatedAt: z.number(),
});

export const shareRecordSchema = z.object({
  id: z.string(),
  recipeId: z.string(),
  caption: z.string(),
  hadPhoto: z.boolean(),
  target: z.string(),
  sharedAt: z.number(),
});

export const settingsSchema = z.object({
  voiceEnabled: z.boolean().default(true),
  readsStepsAloud: z.boolean().default(false),
  timerSound: z.enum(TIMER_SOUNDS).default("bell"),
  mediaOfflineState: z.enum(["none", "downloading", "complete", "failed"]).default("none"),
  /** The catalogue that the shopping list's copies of recipes were last refreshed from. */
  catalogueVersion: z.int().default(0),
  hasSeenAlertsOffHint: z.boolean().default(false),
  hasSeenExactAlarmsQuestion: z.boolean().default(false),
});
export type Settings = z.infer<typeof settingsSchema>;
