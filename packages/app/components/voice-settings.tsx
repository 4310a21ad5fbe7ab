import type { VoiceInput } from "@mitron/domain/services";
import { Button, RuledCard, SwitchRow, Text } from "@mitron/ui";
import { DownloadIcon } from "@mitron/ui/icons";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, useEffect, useState } from "react";
import { changeSettingsAtom, settingsAtom } from "../atoms/settings";
import { useFrenchDownload } from "../hooks/use-french-download";
import { useMessages } from "../messages/bilingual";
import { voiceMessages } from "../messages/voice";
import { useServices } from "../provider/services";

type FrenchModel = Awaited<ReturnType<VoiceInput["getFrenchModel"]>>;

const MODES = {
  installed: "on-device",
  downloadable: "network",
  unsupported: "network",
  unknown: "unknown",
} as const;

export function VoiceSwitches(): ReactElement {
  const messages = useMessages(voiceMessages);
  const settings = useAtomValue(settingsAtom);
  const change = useSetAtom(changeSettingsAtom);
  return (
    <RuledCard>
      <SwitchRow
        title={messages.control}
        caption={messages.controlCaption}
        isOn={settings.voiceEnabled}
        onChange={(voiceEnabled) => change({ voiceEnabled })}
      />
      <SwitchRow
        title={messages.readAloud}
        isOn={settings.readsStepsAloud}
        onChange={(readsStepsAloud) => change({ readsStepsAloud })}
      />
    </RuledCard>
  );
}

/** Where the voice goes, and Android's French model if that would keep it on the phone. */
export function RecogniserNotice({
  isOnNetwork = false,
}: {
  isOnNetwork?: boolean;
}): ReactElement | null {
  const messages = useMessages(voiceMessages);
  const { voiceInput } = useServices();
  const downloadFrench = useFrenchDownload();
  const [model, setModel] = useState<FrenchModel | null>(null);

  useEffect(() => {
    voiceInput.getFrenchModel().then(setModel);
  }, [voiceInput]);

  async function download(): Promise<void> {
    await downloadFrench();
    setModel(await voiceInput.getFrenchModel());
  }

  if (!model) return null;
  return (
    <>
      <Text look="detail">{messages.modes[isOnNetwork ? "network" : MODES[model]]}</Text>
      {voiceInput.beepsAtEachRun && <Text look="detail">{messages.beeps}</Text>}
      {model === "downloadable" && (
        <Button
          look="outline"
          icon={DownloadIcon}
          label={messages.downloadFrench}
          onPress={download}
        />
      )}
    </>
  );
}
