import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

const SHORT_WINDOW = 700;
const WIDE_WINDOW = 600;

type Props = { maxHeight?: number; children: ReactNode };

/** Holds a picture or a video, cropped wherever 4:3 would push the text off the screen. */
export function MediaFrame({ maxHeight, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const aspectRatio = height < SHORT_WINDOW || width > WIDE_WINDOW ? 16 / 9 : 4 / 3;
  return (
    <View className="w-full self-center" style={{ maxWidth: maxHeight && maxHeight * aspectRatio }}>
      <View className="w-full overflow-hidden rounded-2xl bg-wash" style={{ aspectRatio }}>
        {children}
      </View>
    </View>
  );
}
