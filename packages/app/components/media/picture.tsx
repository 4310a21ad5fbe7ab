import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { mediaUri } from "../../catalogue/media-source";
import { useServices } from "../../provider/services";
import { AvailableOnline } from "./available-online";
import { useLoading } from "./use-loading";

type Props = { mediaKey: string; thumbnailKey: string; alt: string };

/** Fills its frame. Mount a new one for another key. */
export function Picture({ mediaKey, thumbnailKey, alt }: Props): ReactElement {
  const uri = mediaUri(useServices(), mediaKey);
  const [state, setState] = useLoading(uri);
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
