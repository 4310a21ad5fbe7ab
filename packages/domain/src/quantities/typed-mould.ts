import type { Mould, Recipe } from "../catalogue";
import { batchForMould, parseSize } from "./mould-batch";
import type { TypingRefusal } from "./typed-number";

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
