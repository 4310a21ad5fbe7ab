import type { RecipeSummary } from "@mitron/domain/catalogue";
import { searchRecipes } from "@mitron/domain/search";
import { useAtomValue } from "jotai";
import { useEffect, useMemo, useState } from "react";
import { searchIndexAtom, summariesByIdAtom } from "../../atoms/catalogue";
import type { Filters } from "./filter-groups";

const TYPING_PAUSE_MS = 300;

/** Follows the filters at once, and the text when typing pauses. */
export function useResults(typed: string, filters: Filters): RecipeSummary[] {
  const index = useAtomValue(searchIndexAtom);
  const summaries = useAtomValue(summariesByIdAtom);
  const [text, setText] = useState(typed);

  useEffect(() => {
    const pause = setTimeout(() => setText(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  return useMemo(
    () => searchRecipes(index, { ...filters, text }).flatMap((id) => summaries.get(id) ?? []),
    [index, summaries, filters, text],
  );
}
