import type { Mould, Recipe } from "../catalogue";
import { batchForMould } from "./mould-batch";
import { readTypedNumber, type TypingRefusal } from "./typed-number";

const UNITS_PER_CENTIMETRE = new Map([
  ["", 1],
  ["cm", 1],
  ["centimetre", 1],
  ["centimeter", 1],
  ["mm", 10],
]);

/** `size` is the diameter, side or length as typed. Only a rectangle's `width` is read. */
export function batchForTypedMould(
  recipe: Recipe,
  shape: Mould["shape"],
  size: string,
  width: string,
): ReturnType<typeof batchForMould> | TypingRefusal {
  const first = parseSize(size);
  if (!first.ok) return first;
  if (shape === "round") return batchForMould(recipe, { shape, diameterCm: first.centimetres });
  if (shape === "square") return batchForMould(recipe, { shape, sideCm: first.centimetres });

  const second = parseSize(width);
  if (!second.ok) return second;
  return batchForMould(recipe, { shape, lengthCm: first.centimetres, widthCm: second.centimetres });
}

/** Reads one side or diameter: "24", "22,5 cm", "Ø 24". */
function parseSize(typed: string): { ok: true; centimetres: number } | TypingRefusal {
  const number = readTypedNumber(typed.trim().replace(/^[øØ⌀]/, ""));
  if (!number || number.value === 0) return { ok: false, reason: "unreadable" };

  const perCentimetre = UNITS_PER_CENTIMETRE.get(number.nouns.join(" "));
  if (!perCentimetre) return { ok: false, reason: "wrongUnit" };
  return { ok: true, centimetres: number.value / perCentimetre };
}
