import { Text } from "@mitron/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

/** Joins the numbers of its bubbles with a line. */
export function Timeline({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <View className="absolute bottom-4 left-[13px] top-3 w-0.5 bg-outline" />
      {children}
    </View>
  );
}

export function NumberedBubble({ number, text }: { number: number; text: string }): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="mt-2.5 h-7 w-7 items-center justify-center rounded-full bg-brand">
        <Text maxFontSizeMultiplier={1} className="text-sm font-semibold text-card">
          {number}
        </Text>
      </View>
      <View className="flex-1 rounded-xl border border-wash bg-card p-3">
        <Text>{text}</Text>
      </View>
    </View>
  );
}
