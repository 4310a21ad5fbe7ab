import type { Step } from "@mitron/domain/catalogue";
import { type ReactElement, useState } from "react";
import { Pressable } from "react-native";
import { MediaFrame } from "../../components/media/media-frame";
import { Picture } from "../../components/media/picture";
import { Thumbnail } from "../../components/media/thumbnail";
import { Video } from "../../components/media/video";
import { useMessages } from "../../messages/bilingual";
import { cookingMessages } from "../../messages/cooking";
import type { CookingSession } from "./use-session";

type Props = { session: CookingSession; step: Step; posterKey?: string; maxHeight?: number };

/** A step with a video shows its own picture in a corner, and a tap there swaps the two. */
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
        <Pressable
          role="button"
          aria-label={wantsPicture ? messages.showVideo : messages.showPicture}
          className="absolute bottom-2 right-2 w-1/4 min-w-16 rounded-xl bg-card p-0.5 active:opacity-70"
          onPress={() => setWantsPicture(!wantsPicture)}
        >
          <Thumbnail
            mediaKey={wantsPicture ? posterKey : pictureKey}
            className="aspect-[4/3] w-full rounded-[10px]"
          />
        </Pressable>
      )}
    </MediaFrame>
  );
}
