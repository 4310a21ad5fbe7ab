import type { Alert, AlertTap } from "@mitron/domain/services";
import {
  type DateTriggerInput,
  type NotificationRequest,
  type NotificationRequestInput,
  SchedulableTriggerInputTypes,
} from "expo-notifications";
import { REMINDER_CHANNEL, soundFile, timerChannel } from "./alert-channels";

export function toRequest(alert: Alert): NotificationRequestInput {
  const content = {
    title: alert.title,
    body: alert.body,
    data: { kind: alert.kind, ...alert.target },
  };
  const trigger: DateTriggerInput = {
    // With a channel and no type, a notification fires at once.
    type: SchedulableTriggerInputTypes.DATE,
    // An iPhone rounds down to the second, and would ring early.
    date: Math.ceil(alert.at / 1000) * 1000,
  };

  if (alert.kind === "reminder") {
    return {
      identifier: alert.id,
      content: { ...content, sound: true },
      trigger: { ...trigger, channelId: REMINDER_CHANNEL },
    };
  }
  return {
    identifier: alert.id,
    // A time-sensitive notification gets through an iPhone's Focus.
    content: { ...content, sound: soundFile(alert.sound), interruptionLevel: "timeSensitive" },
    // Doze and some manufacturers delay every other kind of Android alarm by minutes.
    trigger: { ...trigger, channelId: timerChannel(alert.sound), delivery: "alarmClock" },
  };
}

export function fromRequest({ identifier, content }: NotificationRequest): AlertTap {
  const { kind, recipeId, stepIndex } = content.data ?? {};
  const hasTarget = typeof recipeId === "string" && typeof stepIndex === "number";
  return {
    id: identifier,
    kind: kind === "reminder" ? "reminder" : "timer",
    target: hasTarget ? { recipeId, stepIndex } : null,
  };
}
