import type { PhotoSource } from "@mitron/domain/services";
import { Button, FieldError, RoundButton, Wrap } from "@mitron/ui";
import { CameraIcon, ImagesIcon, XIcon } from "@mitron/ui/icons";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { MediaFrame } from "../../components/media/media-frame";
import { useMessages } from "../../messages/bilingual";
import { shareMessages } from "../../messages/share";
import { useServices } from "../../provider/services";

type Props = { uri: string | null; onPicking: () => void; onChange: (uri: string | null) => void };

export function PhotoField({ uri, onPicking, onChange }: Props): ReactElement {
  const messages = useMessages(shareMessages);
  const { photoPicker } = useServices();
  const [problem, setProblem] = useState<string | null>(null);

  async function pick(source: PhotoSource): Promise<void> {
    onPicking();
    const result = await photoPicker.pick(source);
    setProblem(
      result.status === "denied" || result.status === "failed"
        ? messages.photoProblems[result.status]
        : null,
    );
    if (result.status === "picked") onChange(result.uri);
  }

  if (uri) {
    return (
      <MediaFrame>
        <Image
          accessible
          accessibilityLabel={messages.photo}
          source={uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
        <RoundButton
          look="outline"
          icon={XIcon}
          label={messages.removePhoto}
          className="absolute right-2 top-2"
          onPress={() => onChange(null)}
        />
      </MediaFrame>
    );
  }

  return (
    <>
      <Wrap>
        <Button
          look="soft"
          icon={CameraIcon}
          label={messages.camera}
          className="max-w-full grow"
          onPress={() => pick("camera")}
        />
        <Button
          look="soft"
          icon={ImagesIcon}
          label={messages.library}
          className="max-w-full grow"
          onPress={() => pick("library")}
        />
      </Wrap>
      <FieldError message={problem} />
    </>
  );
}
