import { useEffect, useState } from "react";
import { mediaUri } from "../../catalogue/media-source";
import { useServices } from "../../provider/services";

/** Neither expo-image nor expo-video gives up on a weak signal. */
const DEADLINE_MS = 5000;

type LoadingState = "loading" | "loaded" | "missing";

type Loading = { uri: string | null; state: LoadingState; setState(state: LoadingState): void };

/** Media that turns up after its deadline is still shown. */
export function useLoading(mediaKey: string): Loading {
  const services = useServices();
  // Once, since it asks the file system.
  const [uri] = useState(() => mediaUri(services, mediaKey));
  const [state, setState] = useState<LoadingState>(uri ? "loading" : "missing");

  useEffect(() => {
    if (state !== "loading") return;
    const deadline = setTimeout(() => setState("missing"), DEADLINE_MS);
    return () => clearTimeout(deadline);
  }, [state]);

  return { uri, state, setState };
}
