import { useEffect, useState } from "react";

/** Neither expo-image nor expo-video gives up on a weak signal. */
const DEADLINE_MS = 5000;

type LoadingState = "loading" | "loaded" | "missing";

/** Media that turns up after its deadline is still shown. */
export function useLoading(uri: string | null): [LoadingState, (state: LoadingState) => void] {
  const [state, setState] = useState<LoadingState>(uri ? "loading" : "missing");

  useEffect(() => {
    if (state !== "loading") return;
    const deadline = setTimeout(() => setState("missing"), DEADLINE_MS);
    return () => clearTimeout(deadline);
  }, [state]);

  return [state, setState];
}
