import { TIMER_SOUNDS, type TimerSound } from "@mitron/domain/services";
import type { Language } from "@mitron/domain/text";
import * as Notifications from "expo-notifications";

// Android freezes a channel's sound and importance at creation: to change either, raise this.
const VERSION = 1;

export const REMINDER_CHANNEL = `reminder-v${VERSION}`;

/** Shown in Android's notification settings. */
const NAMES: Record<Language, Record<TimerSound | "reminder", string>> = {
  fr: {
    bell: "Minuteurs (cloche)",
    chime: "Minuteurs (carillon)",
    cuckoo: "Minuteurs (coucou)",
    reminder: "Rappels",
  },
  en: {
    bell: "Timers (bell)",
    chime: "Timers (chime)",
    cuckoo: "Timers (cuckoo)",
    reminder: "Reminders",
  },
};

export function timerChannel(sound: TimerSound): string {
  return `timer-${sound}-v${VERSION}`;
}

export function soundFile(sound: TimerSound): string {
  return `${sound}_long.wav`;
}

/** On Android the channel owns the sound, so each sound has one. */
export async function createChannels(language: Language): Promise<void> {
  for (const sound of TIMER_SOUNDS) {
    await Notifications.setNotificationChannelAsync(timerChannel(sound), {
      name: NAMES[language][sound],
      importance: Notifications.AndroidImportance.HIGH,
      sound: soundFile(sound),
      // An alarm follows the alarm volume, which vibrate mode leaves alone.
      audioAttributes: {
        usage: Notifications.AndroidAudioUsage.ALARM,
        contentType: Notifications.AndroidAudioContentType.SONIFICATION,
      },
      enableVibrate: true,
      vibrationPattern: [0, 500, 250, 500, 250, 500],
    });
  }
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL, {
    name: NAMES[language].reminder,
    importance: Notifications.AndroidImportance.HIGH,
  });
}
