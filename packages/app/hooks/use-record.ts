import type { Atom } from "jotai";
import { recordFor } from "../storage/by-recipe";
import { useSlice } from "./use-slice";

/** One recipe's favourite, note, progress or plan. */
export function useRecord<Row extends { recipeId: string }>(
  source: Atom<Row[]>,
  recipeId: string,
): Row | undefined {
  return useSlice(source, (rows) => recordFor(rows, recipeId));
}
