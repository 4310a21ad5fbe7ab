import type { ReactElement } from "react";
import { View } from "react-native";
import { MinusIcon, PlusIcon } from "../icons";
import { useAnnouncedChanges } from "./announce";
import { RoundButton } from "./button";
import { Text } from "./text";

type Direction = { label: string; disabled?: boolean; onPress: () => void };

type Props = { value: string; down: Direction; up: Direction };

export function Stepper({ value, down, up }: Props): ReactElement {
  useAnnouncedChanges(value);
  return (
    <View className="flex-row items-center gap-2">
      <RoundButton look="soft" icon={MinusIcon} {...down} />
      <Text look="heading" className="flex-1 text-center">
        {value}
      </Text>
      <RoundButton look="soft" icon={PlusIcon} {...up} />
    </View>
  );
}
