import type { Ingredient } from "../catalogue";
import { type Amount, measureOf, withoutFloatNoise } from "../quantities";

const WHOLE_EGG = "oeuf";
const YOLK = "jaune-d-oeuf";
const WHITE = "blanc-d-oeuf";

type CountedLine =
  { kind: "free" } | { kind: "ingredient"; ingredient: Ingredient; amount: Amount };

export function isEgg({ id }: Ingredient): boolean {
  return id === WHOLE_EGG || id === YOLK || id === WHITE;
}

/** The eggs that these lines take, ticked or not. One egg gives both a yolk and a white. */
export function eggsToBuy(lines: CountedLine[]): number {
  return piecesOf(WHOLE_EGG, lines) + Math.max(piecesOf(YOLK, lines), piecesOf(WHITE, lines));
}

function piecesOf(ingredientId: string, lines: CountedLine[]): number {
  let pieces = 0;
  for (const line of lines) {
    if (line.kind === "free" || line.ingredient.id !== ingredientId) continue;
    const needed = measureOf(line.amount, line.ingredient);
    const onePiece = measureOf({ quantity: 1, unit: "piece" }, line.ingredient);
    if (needed.family === onePiece.family) pieces += needed.size / onePiece.size;
  }
  return Math.ceil(withoutFloatNoise(pieces));
}
