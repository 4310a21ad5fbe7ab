import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AvailableOnline } from "./available-online";
import { useLoading } from "./use-loading";

type Props = { mediaKey: string; thumbnailKey: string; alt: string };

/** Fills its frame. Mount a new one for another key. */
export function Picture({ mediaKey, thumbnailKey, alt }: Props): ReactElement {
  const { uri, state, setState } = useLoading(mediaKey);
  return (
    <>
      <Image
        accessible
        accessibilityLabel={alt}
        source={uri}
        style={StyleSheet.absoluteFill}
        onLoad={() => setState("loaded")}
        onError={() => setState("missing")}
      />
      {state === "missing" && <AvailableOnline thumbnailKey={thumbnailKey} />}
    </>
  );
}
