import { Icon, mergeClasses } from "@mitron/ui";
import { CakeSliceIcon } from "@mitron/ui/icons";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { thumbnailSource } from "../../catalogue/media-source";
import { useServices } from "../../provider/services";

/** Decorative: a title always stands beside it. The icon shows if the picture cannot be had. */
export function Thumbnail({
  mediaKey,
  className,
}: {
  mediaKey?: string;
  className: string;
}): ReactElement {
  const services = useServices();
  return (
    <View
      aria-hidden
      className={mergeClasses("items-center justify-center overflow-hidden bg-wash", className)}
    >
      <Icon glyph={CakeSliceIcon} size={28} />
      {mediaKey ? (
        <Image
          source={thumbnailSource(services, mediaKey)}
          recyclingKey={mediaKey}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}
