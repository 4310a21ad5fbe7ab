import type { Ingredient, Unit } from "../catalogue";
import type { Amount } from "./amount";

/** Amounts of one ingredient add up when they are of one family. */
export type UnitFamily = "weight" | "volume" | "count" | "pinch" | "taste";

/** `size` is in the family's smallest unit: grams, millilitres, pieces or pinches. */
export type Measure = { family: UnitFamily; size: number };

export const UNITS: Record<Unit, Measure> = {
  g: { family: "weight", size: 1 },
  kg: { family: "weight", size: 1000 },
  ml: { family: "volume", size: 1 },
  l: { family: "volume", size: 1000 },
  tsp: { family: "volume", size: 5 },
  tbsp: { family: "volume", size: 15 },
  piece: { family: "count", size: 1 },
  pinch: { family: "pinch", size: 1 },
  to_taste: { family: "taste", size: 1 },
};

/** A sum takes the first of these that one of its amounts uses, so pieces alone stay pieces. */
const FINEST_FIRST: Unit[] = ["g", "kg", "ml", "l", "tsp", "tbsp", "piece", "pinch"];

export function measureOf({ quantity, unit }: Amount, ingredient: Ingredient): Measure {
  if (quantity === null) return unit === "pinch" ? UNITS.pinch : UNITS.to_taste;
  const { family, size } = measureOfOne(unit, ingredient);
  return { family, size: quantity * size };
}

/** The way back from `measureOf`. */
export function amountOf(size: number, unit: Unit, ingredient: Ingredient): Amount {
  if (unit === "to_taste") return { quantity: null, unit };
  return { quantity: size / measureOfOne(unit, ingredient).size, unit };
}

/** The unit in which to show the sum of amounts of one family. */
export function sharedUnit(amounts: Pick<Amount, "unit">[]): Unit {
  return FINEST_FIRST.find((unit) => amounts.some((amount) => amount.unit === unit)) ?? "to_taste";
}

export function totalSize(measures: Pick<Measure, "size">[]): number {
  return measures.reduce((total, { size }) => total + size, 0);
}

function measureOfOne(unit: Unit, { pieceWeightG }: Ingredient): Measure {
  const isWeighable = unit === "piece" && pieceWeightG !== null;
  return isWeighable ? { family: "weight", size: pieceWeightG } : UNITS[unit];
}
