import { Icon, mergeClasses, Text } from "@mitron/ui";
import { MicIcon, MicOffIcon, VolumeIcon } from "@mitron/ui/icons";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactElement } from "react";
import { Pressable } from "react-native";
import { changeSettingsAtom } from "../../../atoms/settings";
import { useMessages } from "../../../messages/bilingual";
import { voiceMessages } from "../../../messages/voice";
import { listenerStatusAtom } from "./atoms";

const ICONS = {
  off: MicOffIcon,
  stopped: MicOffIcon,
  starting: MicIcon,
  listening: MicIcon,
  speaking: VolumeIcon,
};

/** Shows what the microphone is really doing, and switches voice control. */
export function MicSwitch({ onRetry }: { onRetry: () => void }): ReactElement {
  const messages = useMessages(voiceMessages);
  const { state } = useAtomValue(listenerStatusAtom);
  const changeSettings = useSetAtom(changeSettingsAtom);
  const isOn = state !== "off" && state !== "stopped";

  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={`${messages.control}, ${messages.states[state]}`}
      className={mergeClasses(
        "min-h-14 w-[68px] items-center justify-center rounded-2xl border-2 active:opacity-70",
        state === "listening" ? "border-brand bg-tint" : "border-transparent",
      )}
      onPress={state === "stopped" ? onRetry : () => changeSettings({ voiceEnabled: !isOn })}
    >
      <Icon glyph={ICONS[state]} colour="ink" size={22} />
      <Text maxFontSizeMultiplier={1} className="text-xs font-medium text-ink">
        {messages.states[state]}
      </Text>
    </Pressable>
  );
}
