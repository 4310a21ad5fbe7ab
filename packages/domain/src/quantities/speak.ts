import type { Ingredient, Unit } from "../catalogue";
import type { Amount } from "./amount";
import { describeLine, formatNumber, nameFor } from "./format";
import { isFeminine, isPlural, withDe } from "./french";
import { roundAmount } from "./rounding";

type Noun = [singular: string, plural: string];

const UNIT_NOUNS: Record<Exclude<Unit, "piece" | "to_taste">, Noun> = {
  g: ["gramme", "grammes"],
  kg: ["kilo", "kilos"],
  ml: ["millilitre", "millilitres"],
  l: ["litre", "litres"],
  tsp: ["cuillère à café", "cuillères à café"],
  tbsp: ["cuillère à soupe", "cuillères à soupe"],
  pinch: ["pincée", "pincées"],
};

const COUNTED_UNITS: Unit[] = ["tsp", "tbsp", "pinch"];

/** French with no symbol for a voice to stumble on: "333 grammes de farine", "un œuf et demi". */
export function speakLine(line: Amount, ingredient: Ingredient): string {
  const { quantity, unit } = roundAmount(line);
  if (quantity === null || unit === "to_taste") return describeLine(line, ingredient, "fr");

  const name = nameFor(line, ingredient);
  if (unit === "piece") {
    return speakCount(quantity, [nameFor({ quantity: 1, unit }, ingredient), name]);
  }

  const amount = COUNTED_UNITS.includes(unit)
    ? speakCount(quantity, UNIT_NOUNS[unit])
    : `${formatNumber(quantity, "fr")} ${agreed(quantity, UNIT_NOUNS[unit])}`;
  return `${amount} ${withDe(name)}`;
}

function speakCount(quantity: number, noun: Noun): string {
  const [singular] = noun;
  const [one, half] = isFeminine(singular) ? ["une", "demie"] : ["un", "demi"];
  if (quantity === 0.25) return `un quart ${withDe(singular)}`;
  if (quantity === 0.5) return `${one} demi-${singular}`;
  if (quantity === 0.75) return `trois quarts ${withDe(singular)}`;

  const whole = Math.floor(quantity);
  const quarters = ["", " et quart", ` et ${half}`, " trois quarts"][(quantity - whole) * 4] ?? "";
  return `${whole === 1 ? one : whole} ${agreed(quantity, noun)}${quarters}`;
}

function agreed(quantity: number, [singular, plural]: Noun): string {
  return isPlural(quantity) ? plural : singular;
}
