import type { KeyValueStore } from "@mitron/domain/services";
import { createId } from "@paralleldrive/cuid2";
import { z } from "zod";

const FORMAT_VERSION = 1;
export const SET_ASIDE_PREFIX = "set-aside/";

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/** One kind of user data, stored whole under one key. */
export type Collection<Value> = {
  key: string;
  schema: z.ZodType<Value>;
  /** All that is still good in data that fails the schema. Given nothing, the empty value. */
  salvage(data: unknown): Value;
};

type Reading<Value> = { value: Value; isDamaged: boolean };

export function readCollection<Value>(
  store: KeyValueStore,
  collection: Collection<Value>,
): Reading<Value> {
  const text = store.get(collection.key);
  if (text === undefined) return { value: collection.salvage(undefined), isDamaged: false };

  const data = openEnvelope(text);
  const result = collection.schema.safeParse(data);
  if (result.success) return { value: result.data, isDamaged: false };
  return { value: collection.salvage(data), isDamaged: true };
}

export function writeCollection<Value>(
  store: KeyValueStore,
  collection: Collection<Value>,
  value: Value,
): void {
  store.set(collection.key, JSON.stringify({ version: FORMAT_VERSION, data: value }));
}

/** Copies a key's text to where nothing will overwrite it. */
export function setAside(store: KeyValueStore, key: string): void {
  store.set(`${SET_ASIDE_PREFIX}${key}/${createId()}`, store.get(key) ?? "");
}

function openEnvelope(text: string): unknown {
  try {
    return envelopeSchema.parse(JSON.parse(text)).data;
  } catch {
    return undefined;
  }
}
