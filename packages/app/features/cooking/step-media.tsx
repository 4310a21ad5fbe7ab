import type { Step } from "@mitron/domain/catalogue";
import { RoundButton } from "@mitron/ui";
import { CirclePlayIcon, ImagesIcon } from "@mitron/ui/icons";
import { type ReactElement, useState } from "react";
import { MediaFrame } from "../../components/media/media-frame";
import { Picture } from "../../components/media/picture";
import { Video } from "../../components/media/video";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import type { Session } from "./use-session";

type Props = { session: Session; step: Step; posterKey?: string; maxHeight?: number };

/** A step with a video shows that first, and has a button to swap it for its own picture. */
export function StepMedia({
  session: { recipe, isVideoPlaying, setVideoPlaying },
  step,
  posterKey,
  maxHeight,
}: Props): ReactElement {
  const messages = useMessages(cookingMessages);
  const [wantsPicture, setWantsPicture] = useState(false);
  const [pictureKey, videoKey] = step.mediaKeys;

  return (
    <MediaFrame maxHeight={maxHeight}>
      {videoKey && !wantsPicture ? (
        <Video
          mediaKey={videoKey}
          posterKey={posterKey ?? recipe.thumbnailKey}
          alt={step.pictureAlt}
          isPlaying={isVideoPlaying}
          onPlayingChange={setVideoPlaying}
        />
      ) : (
        <Picture mediaKey={pictureKey} thumbnailKey={recipe.thumbnailKey} alt={step.pictureAlt} />
      )}
      {videoKey !== undefined && (
        <RoundButton
          look="outline"
          className="absolute bottom-2 right-2"
          icon={wantsPicture ? CirclePlayIcon : ImagesIcon}
          label={wantsPicture ? messages.showVideo : messages.showPicture}
          onPress={() => setWantsPicture(!wantsPicture)}
        />
      )}
    </MediaFrame>
  );
}
