import { TIMER_SOUNDS, type TimerSound } from "@mitron/domain/services";
import { Chip, Text, TitledSection, Wrap } from "@mitron/ui";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { changeSettingsAtom, settingsAtom } from "../../../atoms/settings";
import { AlertAccessNotice } from "../../../components/timing/alert-access-notice";
import { useMessages } from "../../../messages/bilingual";
import { settingsMessages } from "../../../messages/settings";
import { useServices } from "../../../provider/services";

export function TimerSoundChoice(): ReactElement {
  const messages = useMessages(settingsMessages);
  const { alarm } = useServices();
  const { timerSound } = useAtomValue(settingsAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);

  function choose(sound: TimerSound): void {
    changeSettings({ timerSound: sound });
    alarm.preview(sound);
  }

  return (
    <TitledSection title={messages.sound}>
      <Wrap>
        {TIMER_SOUNDS.map((sound) => (
          <Chip
            key={sound}
            role="radio"
            label={messages.sounds[sound]}
            checked={sound === timerSound}
            className="grow"
            onPress={() => choose(sound)}
          />
        ))}
      </Wrap>
      <Text look="detail">
        {Platform.OS === "ios" ? messages.iphoneSilence : messages.androidVolume}
      </Text>
      <AlertAccessNotice />
    </TitledSection>
  );
}
