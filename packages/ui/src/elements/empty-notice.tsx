import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "./button";
import { type Glyph, Icon } from "./icon";
import { Heading, Text } from "./text";

type Props = { icon: Glyph; title: string; body: string; action: string; onAction: () => void };

/** Stands where content would be, and offers a way out. */
export function EmptyNotice({ icon, title, body, action, onAction }: Props): ReactElement {
  return (
    <View className="items-center gap-2 px-2 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-card">
        <Icon glyph={icon} size={40} />
      </View>
      <Heading className="text-center">{title}</Heading>
      <Text className="mb-3 text-center text-quiet">{body}</Text>
      <Button label={action} className="px-6" onPress={onAction} />
    </View>
  );
}
