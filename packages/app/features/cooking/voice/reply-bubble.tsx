import { BAR_FONT_SCALE, Text } from "@mitron/ui";
import { useAtom } from "jotai";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { shownReplyAtom } from "./atoms";

export function ReplyBubble(): ReactElement | null {
  const [reply, setReply] = useAtom(shownReplyAtom);

  useEffect(() => {
    if (!reply) return;
    const timeout = setTimeout(() => setReply(null), reply.durationMs);
    return () => clearTimeout(timeout);
  }, [reply, setReply]);

  // A reply must not wait for the next recipe.
  useEffect(() => () => setReply(null), [setReply]);

  if (!reply) return null;
  return (
    <View className="pointer-events-none absolute left-4 right-4 top-20 items-center">
      <View className="rounded-2xl bg-ink px-4 py-2">
        <Text
          numberOfLines={6}
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          className="text-center text-lg font-medium text-card"
        >
          {reply.text}
        </Text>
      </View>
    </View>
  );
}
