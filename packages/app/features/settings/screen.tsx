import { Card, Text, TitledSection } from "@mitron/ui";
import type { ReactElement } from "react";
import { Page, PageScroll, TabHeader } from "../../components/page";
import { RecogniserNotice, VoiceSwitches } from "../../components/voice-settings";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { settingsMessages } from "../../messages/settings";
import { MyData } from "./sections/my-data";
import { OfflineMedia } from "./sections/offline-media";
import { TimerSoundChoice } from "./sections/timer-sound-choice";

export function SettingsScreen(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { tabs } = useMessages(commonMessages);
  return (
    <Page>
      <TabHeader title={tabs.settings} />
      <PageScroll>
        <TitledSection title={messages.voice}>
          <VoiceSwitches />
          <RecogniserNotice />
        </TitledSection>
        <TimerSoundChoice />
        <OfflineMedia />
        <TitledSection title={messages.units}>
          <Card className="p-4">
            <Text>{messages.metric}</Text>
          </Card>
        </TitledSection>
        <MyData />
        <Text look="detail" className="text-center">
          {messages.about}
        </Text>
      </PageScroll>
    </Page>
  );
}
