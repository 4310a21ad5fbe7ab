import type { Alert, AlertKind, Alerts, AlertTap, Unsubscribe } from "@mitron/domain/services";
import type { Language } from "@mitron/domain/text";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createChannels } from "./alert-channels";
import { fromRequest, toRequest } from "./alert-request";
import { warn } from "./warn";

export function createAlerts(language: Language): Alerts {
  Notifications.setNotificationHandler({ handleNotification: behaviourInForeground });

  const wanted = new Map<AlertKind, Alert[]>();
  // Native calls wait their turn, so that a quick pause cannot overtake its timer's start.
  let queue = Promise.resolve();
  if (Platform.OS === "android") enqueue(() => createChannels(language));

  function enqueue(task: () => Promise<void>): Promise<void> {
    queue = queue.then(task).catch(warn("update notifications"));
    return queue;
  }

  function replacePending(kind: AlertKind, alerts: Alert[]): Promise<void> {
    wanted.set(kind, alerts);
    return enqueue(() => reconcile(kind, alerts));
  }

  // What was scheduled before a permission was granted does not gain from it.
  async function rescheduleAll(): Promise<void> {
    await Promise.all([...wanted].map(([kind, alerts]) => replacePending(kind, alerts)));
  }

  return {
    replacePending,
    onTap,
    dismissDelivered: () => enqueue(Notifications.dismissAllNotificationsAsync),
    isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
    isExact: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,

    async requestPermission() {
      // Android 13 prompts only once a channel exists, and says "denied" until it has.
      await queue;
      const current = await Notifications.getPermissionsAsync();
      if (current.granted || !current.canAskAgain) return current.granted;
      const { granted } = await Notifications.requestPermissionsAsync();
      if (granted) await rescheduleAll();
      return granted;
    },

    async requestExact() {
      const { granted } = await Notifications.requestExactAlarmPermissionsAsync();
      if (granted) await rescheduleAll();
    },
  };
}

async function reconcile(kind: AlertKind, alerts: Alert[]): Promise<void> {
  const pending = (await Notifications.getAllScheduledNotificationsAsync()).map(fromRequest);
  const keptIds = new Set(alerts.map((alert) => alert.id));
  for (const { id } of pending.filter((alert) => alert.kind === kind && !keptIds.has(alert.id))) {
    await Notifications.cancelScheduledNotificationAsync(id);
  }
  // Scheduling an id again replaces it. A past date is dropped by Android and refused by iOS.
  for (const alert of alerts.filter(({ at }) => at > Date.now())) {
    await Notifications.scheduleNotificationAsync(toRequest(alert)).catch(
      warn("schedule an alert"),
    );
  }
}

async function behaviourInForeground({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  // Android still asks just after the app has left the screen, where the app cannot ring.
  const isShown = fromRequest(request).kind !== "timer" || AppState.currentState === "background";
  return {
    shouldShowBanner: isShown,
    shouldShowList: isShown,
    shouldPlaySound: isShown,
    shouldSetBadge: false,
  };
}

function onTap(listener: (tap: AlertTap) => void): Unsubscribe {
  function report(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would take it for the tap that launched the app.
    Notifications.clearLastNotificationResponse();
    listener(fromRequest(response.notification.request));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  const launchTap = Notifications.getLastNotificationResponse();
  if (launchTap) report(launchTap);
  return () => subscription.remove();
}
