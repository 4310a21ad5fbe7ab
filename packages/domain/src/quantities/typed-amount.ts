import type { Ingredient, Unit } from "../catalogue";
import { withoutFloatNoise } from "./rounding";
import { nounsOf, readTypedNumber, type TypingRefusal } from "./typed-number";

type TypedUnit = { unit: Unit; factor: number };

/** Spelt as `nounsOf` leaves them: "c. à café" is "c cafe". */
const TYPED_UNITS: (TypedUnit & { spellings: string[] })[] = [
  { unit: "g", factor: 1, spellings: ["g", "gr", "grs", "gramme", "gram"] },
  { unit: "kg", factor: 1, spellings: ["kg", "kgs", "kilo", "kilogramme", "kilogram"] },
  { unit: "ml", factor: 1, spellings: ["ml", "millilitre", "milliliter"] },
  { unit: "ml", factor: 10, spellings: ["cl", "centilitre"] },
  { unit: "ml", factor: 100, spellings: ["dl", "decilitre"] },
  { unit: "l", factor: 1, spellings: ["l", "litre", "liter"] },
  { unit: "tsp", factor: 1, spellings: ["tsp", "cac", "c c", "c cafe", "cuillere cafe"] },
  { unit: "tbsp", factor: 1, spellings: ["tbsp", "cas", "c s", "c soupe", "cuillere soupe"] },
  { unit: "piece", factor: 1, spellings: ["piece"] },
];

/** Reads "132", "25 cl", "4 blancs" or "132 g de blancs". A bare number is in `bareUnit`. */
export function parseAmount(
  typed: string,
  ingredient: Ingredient,
  bareUnit: Unit,
): { ok: true; quantity: number; unit: Unit } | TypingRefusal {
  const number = readTypedNumber(typed);
  if (!number) return { ok: false, reason: "unreadable" };

  const typedUnit =
    number.nouns.length === 0 ? { unit: bareUnit, factor: 1 } : unitOf(number.nouns, ingredient);
  if (!typedUnit) return { ok: false, reason: "wrongUnit" };

  const { unit, factor } = typedUnit;
  // Nobody has 1,250 kilos or litres at home, so there the comma is a decimal one.
  if (number.mayBeThousands && unit !== "kg" && unit !== "l") {
    return { ok: false, reason: "ambiguous" };
  }
  return { ok: true, quantity: withoutFloatNoise(number.value * factor), unit };
}

function unitOf(nouns: string[], { name, piece }: Ingredient): TypedUnit | undefined {
  const ownNouns = nounsOf(`${name} ${piece?.name ?? ""}`);
  const namesIngredientFrom = (position: number): boolean =>
    nouns.slice(position).every((noun) => ownNouns.includes(noun));
  if (namesIngredientFrom(0)) return { unit: "piece", factor: 1 };

  return TYPED_UNITS.find(({ spellings }) =>
    spellings.some((spelling) => {
      const { length } = spelling.split(" ");
      return nouns.slice(0, length).join(" ") === spelling && namesIngredientFrom(length);
    }),
  );
}
