import { z } from "zod";
import { idSchema, mediaKeySchema } from "./keys";

export const techniqueSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  summary: z.string().min(1),
  /** The gesture, one movement an entry. */
  method: z.array(z.string().min(1)).min(1),
  success: z.string().min(1),
  mistake: z.string().min(1),
  rescue: z.string().min(1),
  /** Null until the gesture has been drawn or filmed. The poster is bundled. */
  video: z.object({ key: mediaKeySchema, posterKey: mediaKeySchema }).nullable(),
});
export type Technique = z.infer<typeof techniqueSchema>;

export const utensilSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  description: z.string().min(1),
  substitute: z.string().min(1),
});
export type Utensil = z.infer<typeof utensilSchema>;
