import { RoundButton } from "@mitron/ui";
import { PauseIcon, PlayIcon } from "@mitron/ui/icons";
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus, VideoView } from "expo-video";
import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useIsOnScreen } from "../../hooks/use-is-on-screen";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { AvailableOnline } from "./available-online";
import { Thumbnail } from "./thumbnail";
import { useLoading } from "./use-loading";

type Props = {
  mediaKey: string;
  posterKey?: string;
  alt: string;
  isPlaying: boolean;
  onPlayingChange: (isPlaying: boolean) => void;
};

/** A silent loop that fills its frame. Mount a new one for another key. */
export function Video({
  mediaKey,
  posterKey,
  alt,
  isPlaying,
  onPlayingChange,
}: Props): ReactElement {
  const messages = useMessages(commonMessages);
  const { uri, state, setState } = useLoading(mediaKey);
  const player = useVideoPlayer(
    uri ? { uri, useCaching: uri.startsWith("http") } : null,
    setUpPlayer,
  );
  const shouldPlay = useIsOnScreen() && isPlaying && state === "loaded";

  useEffect(() => {
    function follow({ status }: { status: VideoPlayerStatus }): void {
      if (status === "readyToPlay") setState("loaded");
      if (status === "error") setState("missing");
    }
    follow(player);
    const subscription = player.addListener("statusChange", follow);
    return () => subscription.remove();
  }, [player, setState]);

  useEffect(() => {
    if (shouldPlay) player.play();
    else player.pause();
  }, [player, shouldPlay]);

  return (
    <>
      <View accessible role="img" aria-label={alt} className="absolute inset-0">
        {/* Android's default surface ignores rounded corners and fades. */}
        <VideoView
          player={player}
          surfaceType="textureView"
          contentFit="cover"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          style={{ width: "100%", height: "100%" }}
        />
      </View>
      {state === "loading" && <Thumbnail mediaKey={posterKey} className="absolute inset-0" />}
      {state === "missing" ? (
        <AvailableOnline thumbnailKey={posterKey} />
      ) : (
        <RoundButton
          look="outline"
          className="absolute bottom-2 left-2"
          icon={isPlaying ? PauseIcon : PlayIcon}
          label={isPlaying ? messages.pauseVideo : messages.playVideo}
          onPress={() => onPlayingChange(!isPlaying)}
        />
      )}
    </>
  );
}

function setUpPlayer(player: VideoPlayer): void {
  player.loop = true;
  // The microphone would hear a soundtrack, and taking audio focus would end listening.
  player.muted = true;
  player.audioMixingMode = "mixWithOthers";
}
