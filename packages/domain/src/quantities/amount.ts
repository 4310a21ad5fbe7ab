import type { IngredientLine, YieldUnit } from "../catalogue";

/** Exact. An amount is rounded only as it is shown or spoken. */
export type Amount = Pick<IngredientLine, "quantity" | "unit">;

export type ScalableAmount = Pick<IngredientLine, "quantity" | "unit" | "scalable">;

export const YIELD_LIMITS: Record<YieldUnit, { min: number; max: number }> = {
  persons: { min: 1, max: 24 },
  cakes: { min: 1, max: 10 },
  pieces: { min: 1, max: 200 },
};

export function scales(line: ScalableAmount): line is ScalableAmount & { quantity: number } {
  const { quantity, unit, scalable } = line;
  return scalable && quantity !== null && unit !== "pinch" && unit !== "to_taste";
}

/** Give it the catalogue's line, never one that is already scaled. */
export function scaleLine<Line extends ScalableAmount>(
  line: Line,
  baseYield: number,
  newYield: number,
): Line {
  return scales(line) ? { ...line, quantity: (line.quantity * newYield) / baseYield } : line;
}
