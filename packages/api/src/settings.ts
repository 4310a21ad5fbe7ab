import { z } from "zod";

const NOT_A_PORT = "must be a port number, from 0 to 65535";

const settingsSchema = z.object({
  PORT: z.coerce
    .number(NOT_A_PORT)
    .int(NOT_A_PORT)
    .min(0, NOT_A_PORT)
    .max(65_535, NOT_A_PORT)
    .default(4310),
  /** Every interface when absent. */
  HOST: z.string().optional(),
  DIST_DIR: z.string().default("dist"),
  LOG_REQUESTS: z.stringbool("must be true or false").default(true),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A blank variable counts as unset, as it does in most hosts' dashboards. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(variables));
  if (!error) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${path.join(".")} ${message}`).join("; "),
  );
}
