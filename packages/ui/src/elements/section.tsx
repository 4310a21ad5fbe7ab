import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Heading, Text } from "./text";

type Props = { title: string; caption?: string; children: ReactNode };

export function TitledSection({ title, caption, children }: Props): ReactElement {
  return (
    <View className="gap-3">
      <View>
        <Heading>{title}</Heading>
        {caption ? <Text look="detail">{caption}</Text> : null}
      </View>
      {children}
    </View>
  );
}

/** A lesser heading over a few rows or controls. */
export function Group({ title, children }: Omit<Props, "caption">): ReactElement {
  return (
    <View className="gap-2">
      <Heading look="strong">{title}</Heading>
      {children}
    </View>
  );
}
