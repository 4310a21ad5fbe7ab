import { useMessages } from "../messages/bilingual";
import { voiceMessages } from "../messages/voice";
import { notify } from "../notify";
import { useServices } from "../provider/services";

/** Asks the phone for its offline French recogniser, and says so if it refuses. */
export function useFrenchDownload(): () => Promise<void> {
  const messages = useMessages(voiceMessages);
  const { voiceInput } = useServices();
  return () =>
    voiceInput.downloadFrenchModel().catch(() => {
      notify("error", messages.downloadFailed);
    });
}
