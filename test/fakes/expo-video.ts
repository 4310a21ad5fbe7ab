export const VideoView = "VideoView";

export const videoPlayer = {
  source: null,
  playing: false,
  status: "readyToPlay",
  addListener: () => ({ remove() {} }),
  play() {
    videoPlayer.playing = true;
  },
  pause() {
    videoPlayer.playing = false;
  },
};

export function useVideoPlayer(source, setUp) {
  videoPlayer.source = source;
  setUp(videoPlayer);
  return videoPlayer;
}
