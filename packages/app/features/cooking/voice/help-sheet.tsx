import { Group, Tag, Wrap } from "@mitron/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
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
          {/* As one element: the microphone would obey a screen reader that read a phrase alone. */}
          <View accessible>
            <Wrap>
              {phrases.map((phrase) => (
                <Tag key={phrase} label={phrase} />
              ))}
            </Wrap>
          </View>
        </Group>
      ))}
      <VoiceSwitches />
      <RecogniserNotice isOnNetwork={isOnNetwork} />
    </Sheet>
  );
}
