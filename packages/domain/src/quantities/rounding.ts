import type { Unit } from "../catalogue";
import type { Amount } from "./amount";
import { UNITS } from "./measure";

/** Below this, a tenth of a gram matters: salt, yeast, gelatine. */
const WHOLE_NUMBERS_FROM = 10;

const PRECISION = 1e6;

/** Without this, 14.500000000000002 eggs would round up to 15. */
export function withoutFloatNoise(value: number): number {
  return Math.round(value * PRECISION) / PRECISION;
}

type Round = (value: number) => number;

/** The amount as the cook reads it: pieces go up and the rest to the nearest, unless `round` says. */
export function roundAmount({ quantity, unit }: Amount, round?: Round): Amount {
  if (unit === "pinch") return { quantity: roundToParts(quantity ?? 1, 2), unit };
  if (quantity === null || unit === "to_taste") return { quantity: null, unit: "to_taste" };

  switch (unit) {
    case "g":
    case "kg":
      return roundMetric(quantity * UNITS[unit].size, "g", "kg", round);
    case "ml":
    case "l":
      return roundMetric(quantity * UNITS[unit].size, "ml", "l", round);
    case "tsp":
    case "tbsp":
      return { quantity: roundToParts(quantity, 4, round), unit };
    case "piece":
      return { quantity: roundToParts(quantity, 2, round ?? Math.ceil), unit };
  }
}

/** To halves for 2 parts, tenths for 10. Never to zero: a small amount must not vanish. */
export function roundToParts(value: number, parts: number, round: Round = Math.round): number {
  return Math.max(1, round(withoutFloatNoise(value * parts))) / parts;
}

function roundMetric(size: number, small: Unit, large: Unit, round?: Round): Amount {
  const rounded = roundToParts(size, size < WHOLE_NUMBERS_FROM ? 10 : 1, round);
  if (rounded < UNITS[large].size) return { quantity: rounded, unit: small };
  return { quantity: roundToParts(rounded / UNITS[large].size, 100, round), unit: large };
}
