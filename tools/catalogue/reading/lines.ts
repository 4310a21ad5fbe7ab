import type { Ingredient, IngredientLine, Unit } from "@mitron/domain/catalogue";
import { withoutFloatNoise } from "@mitron/domain/quantities";
import { Fault } from "../faults";
import type { Amount } from "./cooklang";
import { bySpelling, nameKey } from "./names";
import { typeset } from "./typography";

export type Line = Omit<IngredientLine, "preparationIndex">;

/** A written unit, as a multiple of one of the catalogue's. */
type Measure = { unit: Unit; factor: number };

const PIECE: Measure = { unit: "piece", factor: 1 };

const MEASURES = bySpelling<Measure>([
  [{ unit: "g", factor: 1 }, ["g", "gr", "gramme"]],
  [{ unit: "g", factor: 1000 }, ["kg", "kilo", "kilogramme"]],
  [{ unit: "ml", factor: 1 }, ["ml", "millilitre"]],
  [{ unit: "ml", factor: 10 }, ["cl", "centilitre"]],
  [{ unit: "ml", factor: 100 }, ["dl", "décilitre"]],
  [{ unit: "ml", factor: 1000 }, ["l", "litre"]],
  [{ unit: "tsp", factor: 1 }, ["cc", "càc", "tsp", ...spoonsOf(["café", "thé", "c."])]],
  [{ unit: "tbsp", factor: 1 }, ["cs", "càs", "tbsp", ...spoonsOf(["soupe", "s."])]],
  [{ unit: "pinch", factor: 1 }, ["pincée"]],
  [PIECE, ["", "pièce", "unité", "sachet", "gousse", "feuille"]],
]);

const TO_TASTE = new Set(["au goût", "selon le goût", "à volonté", "q.s.", "qs"].map(nameKey));

export function readLine(ingredient: Ingredient, amount: Amount | null, note: string | null): Line {
  const line = { ingredientId: ingredient.id, preparation: typeset(note ?? "") || null };
  if (!amount || TO_TASTE.has(nameKey(String(amount.value)))) {
    return { ...line, quantity: null, unit: "to_taste", scalable: false };
  }
  if (typeof amount.value !== "number" || amount.value <= 0) {
    throw new Fault(`the amount of ${ingredient.name}, "${amount.value}", is not a number above 0`);
  }
  const { unit, factor } = measureOf(amount.unit, ingredient);
  const scalable = !amount.isFixed && unit !== "pinch";
  return { ...line, quantity: withoutFloatNoise(amount.value * factor), unit, scalable };
}

export function fractionOfLine(line: Line, fraction: number): Line {
  if (!line.scalable || line.quantity === null) return line;
  return { ...line, quantity: withoutFloatNoise(line.quantity * fraction) };
}

function measureOf(written: string, { name, plural, piece }: Ingredient): Measure {
  const key = nameKey(written.replace(/\(s\)/gi, ""));
  const measure = piece && key === nameKey(piece.name) ? PIECE : MEASURES.get(key);
  if (!measure) throw new Fault(`unknown unit "${written}" for ${name}`);
  if (measure === PIECE && !plural && !piece) {
    throw new Fault(`${name} is not counted in pieces: give a weight, a volume or spoons`);
  }
  return measure;
}

function spoonsOf(sizes: string[]): string[] {
  return ["c.", "cuil.", "cuill.", "cuiller", "cuillère", "cuillerée"].flatMap((spoon) =>
    sizes.flatMap((size) => [`${spoon} à ${size}`, `${spoon} ${size}`]),
  );
}
