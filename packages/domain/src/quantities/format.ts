import type { Ingredient, Unit } from "../catalogue";
import type { Language } from "../text";
import type { Amount, ScalableAmount } from "./amount";
import { isPlural, withDe } from "./french";
import { UNITS } from "./measure";
import { roundAmount, roundToParts } from "./rounding";

const NO_BREAK_SPACE = "\u00a0";

const WORDS = {
  fr: {
    space: NO_BREAK_SPACE,
    tsp: "c. à café",
    tbsp: "c. à soupe",
    pinch: "pincée",
    pinches: "pincées",
    // Such lines are mostly flour or icing sugar for dusting, which nobody tastes.
    toTaste: "selon besoin",
  },
  en: {
    space: " ",
    tsp: "tsp",
    tbsp: "tbsp",
    pinch: "pinch",
    pinches: "pinches",
    toTaste: "to taste",
  },
};

const QUARTERS = ["", "¼", "½", "¾"];

/** "≈ ½" would mislead for anything less, and half a strawberry in thirty is no help. */
const MIN_HINTED_PIECES = 0.35;
const WHOLE_PIECES_FROM = 10;

/** "22,5" or "22.5". */
export function formatNumber(value: number, language: Language): string {
  return language === "fr" ? String(value).replace(".", ",") : String(value);
}

/** "333 g", "1,33 kg", "1½". */
export function formatAmount(line: Amount | ScalableAmount, language: Language): string {
  const { quantity, unit } = roundAmount(line);
  const words = WORDS[language];
  if (quantity === null) return words.toTaste;

  switch (unit) {
    case "piece":
      return formatFraction(quantity);
    case "pinch":
      return formatFraction(quantity) + words.space + words[isPlural(quantity) ? "pinches" : unit];
    case "tsp":
    case "tbsp":
      return formatFraction(quantity) + words.space + words[unit];
    default:
      return formatNumber(quantity, language) + words.space + unit;
  }
}

/** The name that goes with the amount: "œuf", "amandes", "feuilles de gélatine". */
export function nameFor(line: Amount, ingredient: Ingredient): string {
  const { quantity, unit } = roundAmount(line);
  const { name, plural, piece } = ingredient;
  if (unit !== "piece" || quantity === null) return plural ?? name;
  if (plural === null && piece !== null) return `${counted(quantity, piece)} ${withDe(name)}`;
  return counted(quantity, ingredient);
}

/** "200 g d'amandes", "1½ œuf". Names are French in both languages. */
export function describeLine(line: Amount, ingredient: Ingredient, language: Language): string {
  const { unit } = roundAmount(line);
  const amount = formatAmount(line, language);
  const name = nameFor(line, ingredient);
  if (unit === "to_taste") return `${name}, ${amount}`;
  if (unit === "piece") return amount + WORDS[language].space + name;
  return `${amount} ${language === "fr" ? withDe(name) : name}`;
}

/** "≈ 4 jaunes", for a weight of something that is bought by the piece. */
export function pieceHint({ quantity, unit }: Amount, ingredient: Ingredient): string | null {
  if (quantity === null || !isWeight(unit) || ingredient.pieceWeightG === null) return null;
  const exact = (quantity * UNITS[unit].size) / ingredient.pieceWeightG;
  if (exact < MIN_HINTED_PIECES) return null;

  const pieces = roundToParts(exact, exact < WHOLE_PIECES_FROM ? 2 : 1);
  const name = counted(pieces, ingredient.piece ?? ingredient);
  return ["≈", formatFraction(pieces), name].join(NO_BREAK_SPACE);
}

function isWeight(unit: Unit): boolean {
  return UNITS[unit].family === "weight";
}

function counted(quantity: number, { name, plural }: Pick<Ingredient, "name" | "plural">): string {
  return isPlural(quantity) ? (plural ?? name) : name;
}

function formatFraction(quantity: number): string {
  const quarters = Math.round(quantity * 4);
  return `${Math.floor(quarters / 4) || ""}${QUARTERS[quarters % 4]}`;
}
