import type { Alarm, TimerSound } from "@mitron/domain/services";
import { type AudioPlayer, createAudioPlayer } from "expo-audio";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { warn } from "./warn";

const SOURCES: Record<TimerSound, number> = {
  bell: require("../assets/sounds/bell.wav"),
  chime: require("../assets/sounds/chime.wav"),
  cuckoo: require("../assets/sounds/cuckoo.wav"),
};

const VIBRATION_PERIOD_MS = 1500;

export function createAlarm(): Alarm {
  const players: Partial<Record<TimerSound, AudioPlayer>> = {};
  let ringing: TimerSound | null = null;
  let vibration: ReturnType<typeof setInterval> | undefined;

  function play(sound: TimerSound, { loop }: { loop: boolean }): void {
    stop();
    // By default a sound that ends closes the iPhone's audio session, and listening with it.
    players[sound] ??= createAudioPlayer(SOURCES[sound], { keepAudioSessionActive: true });
    const player = players[sound];
    player.loop = loop;
    player.muted = false;
    player.seekTo(0).catch(warn("rewind the timer sound"));
    player.play();
  }

  function stop(): void {
    ringing = null;
    clearInterval(vibration);
    for (const player of Object.values(players)) {
      player.pause();
      // An iPhone resumes what was playing when the app left the screen, even if paused since.
      player.loop = false;
      player.muted = true;
    }
  }

  return {
    ring(sound) {
      if (ringing === sound) return;
      play(sound, { loop: true });
      ringing = sound;
      vibrate();
      vibration = setInterval(vibrate, VIBRATION_PERIOD_MS);
    },
    preview(sound) {
      // A preview must not silence an oven.
      if (!ringing) play(sound, { loop: false });
    },
    stop,
  };
}

function vibrate(): void {
  notificationAsync(NotificationFeedbackType.Warning).catch(warn("vibrate"));
}
