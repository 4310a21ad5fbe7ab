import { createListener, type Listener } from "@mitron/domain/voice";
import { useSetAtom } from "jotai";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import { settingsAtom } from "../../../atoms/settings";
import { useIsOnScreen } from "../../../hooks/use-is-on-screen";
import { useSlice } from "../../../hooks/use-slice";
import { useServices } from "../../../provider/services";
import { listenerStatusAtom } from "./atoms";

type Listening = {
  listener: Listener;
  /** False until the permission prompt, if there is one, has been answered. */
  isSettled: boolean;
};

/** Listens only while this screen is showing, in the foreground, with voice control on. */
export function useListener(onUtterance: (utterance: string) => void): Listening {
  const { voiceInput, speech } = useServices();
  const setStatus = useSetAtom(listenerStatusAtom);
  const isEnabled = useSlice(settingsAtom, (settings) => settings.voiceEnabled);
  const isOnScreen = useIsOnScreen();
  const [hasAsked, setHasAsked] = useState(false);

  const latestHandler = useRef(onUtterance);
  useLayoutEffect(() => {
    latestHandler.current = onUtterance;
  });
  const [listener] = useState(() =>
    createListener({
      voiceInput,
      speech,
      onStatus: setStatus,
      onUtterance: (utterance) => latestHandler.current(utterance),
    }),
  );

  // Not tied to the foreground: on Android the prompt itself leaves it, and would come back for ever.
  useEffect(() => {
    if (isEnabled) voiceInput.requestAccess().then(() => setHasAsked(true));
  }, [voiceInput, isEnabled]);

  useEffect(() => {
    if (!isOnScreen) return;
    if (isEnabled && hasAsked) listener.start();
    return listener.stop;
  }, [listener, isOnScreen, isEnabled, hasAsked]);

  return { listener, isSettled: hasAsked || !isEnabled };
}
