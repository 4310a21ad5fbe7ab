import { BAR_FONT_SCALE, Heading, Icon, Text } from "@mitron/ui";
import { SearchIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { Pressable, View } from "react-native";
import { TimersButton } from "../../../components/timing/timers-button";
import { useMessages } from "../../../messages/bilingual";
import { homeMessages } from "../../../messages/home";
import { openSearch } from "../../../navigation";

export function Masthead(): ReactElement {
  const messages = useMessages(homeMessages);
  return (
    <View className="gap-5 pt-4">
      <View className="gap-1">
        <Heading
          maxFontSizeMultiplier={BAR_FONT_SCALE}
          className="text-center text-4xl tracking-tight"
        >
          Mitron
        </Heading>
        <Text className="text-center">{messages.tagline}</Text>
      </View>
      <View className="absolute right-0 top-2">
        <TimersButton look="outline" />
      </View>
      <Pressable
        role="button"
        className="min-h-12 flex-row items-center gap-3 rounded-2xl border border-outline bg-card px-4 py-3 active:opacity-70"
        onPress={openSearch}
      >
        <Icon glyph={SearchIcon} />
        <Text className="flex-1 text-brand">{messages.search}</Text>
      </Pressable>
    </View>
  );
}
