import type { StopCause } from "@mitron/domain/voice";
import { BAR_FONT_SCALE, RoundButton, Text } from "@mitron/ui";
import { DownloadIcon, RotateCcwIcon, SettingsIcon } from "@mitron/ui/icons";
import { useAtomValue } from "jotai";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { useFrenchDownload } from "../../../hooks/use-french-download";
import { useMessages } from "../../../messages/bilingual";
import { commonMessages } from "../../../messages/common";
import { voiceMessages } from "../../../messages/voice";
import { useServices } from "../../../provider/services";
import { listenerStatusAtom } from "./atoms";

/** Says why Mitron is not listening, with the one action that may cure it. */
export function VoiceBanner({ onRetry }: { onRetry: () => void }): ReactElement | null {
  const messages = useMessages(voiceMessages);
  const common = useMessages(commonMessages);
  const { system } = useServices();
  const downloadFrench = useFrenchDownload();
  const status = useAtomValue(listenerStatusAtom);
  if (status.state !== "stopped") return null;

  const retry = { icon: RotateCcwIcon, label: common.retry, onPress: onRetry };
  const settings = {
    icon: SettingsIcon,
    label: common.openSettings,
    onPress: () => system.openSettings(),
  };
  const cures: Record<StopCause, ComponentProps<typeof RoundButton>> = {
    "not-asked": retry,
    failing: retry,
    unavailable: retry,
    "microphone-denied": settings,
    "speech-denied": settings,
    "no-french": {
      icon: DownloadIcon,
      label: messages.downloadFrench,
      onPress: () => downloadFrench().then(onRetry),
    },
  };

  return (
    <View className="mx-4 mt-2 flex-row items-center rounded-xl border border-amber-200 bg-warning-tint pl-3">
      <Text
        role="alert"
        look="detail"
        maxFontSizeMultiplier={BAR_FONT_SCALE}
        className="flex-1 py-1 text-warning"
      >
        {messages.stopCauses[status.cause]}
      </Text>
      <RoundButton {...cures[status.cause]} />
    </View>
  );
}
