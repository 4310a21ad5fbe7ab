import { Icon, Text } from "@mitron/ui";
import { CloudOffIcon } from "@mitron/ui/icons";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { Thumbnail } from "./thumbnail";

export function AvailableOnline({ thumbnailKey }: { thumbnailKey?: string }): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <View className="absolute inset-0 items-start justify-end p-3">
      <Thumbnail mediaKey={thumbnailKey} className="absolute inset-0" />
      <View className="max-w-full flex-row items-center gap-2 rounded-full bg-card px-3 py-1.5">
        <Icon glyph={CloudOffIcon} size={16} />
        <Text look="detail" className="shrink font-medium">
          {messages.availableOnline}
        </Text>
      </View>
    </View>
  );
}
