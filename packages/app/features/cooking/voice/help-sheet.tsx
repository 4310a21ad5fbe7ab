import { Badge, Group, Wrap } from "@mitron/ui";
import type { ReactElement } from "react";
import { Sheet } from "../../../components/sheet";
import { RecogniserNotice, VoiceSwitches } from "../../../components/voice-settings";
import { useSlice } from "../../../hooks/use-slice";
import { useMessages } from "../../../messages/bilingual";
import { voiceMessages } from "../../../messages/voice";
import { listenerStatusAtom } from "./atoms";
import { EXAMPLES } from "./examples";

export function HelpSheet({ onClose }: { onClose: () => void }): ReactElement {
  const messages = useMessages(voiceMessages);
  const isOnNetwork = useSlice(
    listenerStatusAtom,
    (status) => status.state === "listening" && status.mode === "network",
  );
  return (
    <Sheet title={messages.help} onClose={onClose}>
      {EXAMPLES.map(({ group, phrases }) => (
        <Group key={group} title={messages.helpGroups[group]}>
          <Wrap>
            {phrases.map((phrase) => (
              <Badge key={phrase} label={phrase} />
            ))}
          </Wrap>
        </Group>
      ))}
      <VoiceSwitches />
      <RecogniserNotice isOnNetwork={isOnNetwork} />
    </Sheet>
  );
}
