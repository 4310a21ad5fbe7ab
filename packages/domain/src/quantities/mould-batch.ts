import type { Mould, Recipe } from "../catalogue";
import { BATCH_LIMITS, type Batch, isWithinLimits, type OutOfRange } from "./batch";
import { roundToParts } from "./rounding";

type MouldRefusal = OutOfRange<Mould> | { ok: false; reason: "noMould" };

/** Rings are sold in even sizes. */
const RING_STEP_CM = 2;

/** Scales by area, so the cake keeps its height. The allowed range has the shape of `mould`. */
export function batchForMould(
  recipe: Recipe,
  mould: Mould,
): { ok: true; batch: Batch } | MouldRefusal {
  if (!recipe.mould) return { ok: false, reason: "noMould" };

  const newYield = (recipe.baseYield * areaOf(mould)) / areaOf(recipe.mould);
  if (isWithinLimits(recipe, newYield)) {
    return { ok: true, batch: { yield: newYield, basis: { kind: "mould", mould } } };
  }

  const times = newYield / recipe.baseYield;
  return {
    ok: false,
    reason: "outOfRange",
    min: resize(mould, BATCH_LIMITS.min / times, (size) => roundToParts(size, 1, Math.ceil)),
    max: resize(mould, BATCH_LIMITS.max / times, (size) => roundToParts(size, 1, Math.floor)),
  };
}

/** The nearest mould on sale. Null for another number of cakes, which takes no larger mould. */
export function suggestMould(recipe: Recipe, newYield: number): Mould | null {
  const { mould, baseYield, yieldUnit } = recipe;
  if (!mould || newYield === baseYield) return mould;
  if (yieldUnit === "cakes") return null;

  const step = mould.shape === "round" ? RING_STEP_CM : 1;
  return resize(mould, newYield / baseYield, (size) => roundToParts(size / step, 1) * step);
}

function areaOf(mould: Mould): number {
  switch (mould.shape) {
    case "round":
      return Math.PI * (mould.diameterCm / 2) ** 2;
    case "square":
      return mould.sideCm ** 2;
    case "rectangle":
      return mould.lengthCm * mould.widthCm;
  }
}

function resize(mould: Mould, timesArea: number, round: (size: number) => number): Mould {
  const resized = (size: number): number => round(size * Math.sqrt(timesArea));
  switch (mould.shape) {
    case "round":
      return { ...mould, diameterCm: resized(mould.diameterCm) };
    case "square":
      return { ...mould, sideCm: resized(mould.sideCm) };
    case "rectangle":
      return { ...mould, lengthCm: resized(mould.lengthCm), widthCm: resized(mould.widthCm) };
  }
}
