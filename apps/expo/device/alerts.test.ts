import type { Alert } from "@mitron/domain/services";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { toRequest } from "./alert-request";
import { createAlerts } from "./alerts";

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  AndroidImportance: { HIGH: 6 },
  AndroidAudioUsage: { ALARM: 4 },
  AndroidAudioContentType: { SONIFICATION: 4 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.useFakeTimers({ now: 0 });

const library = jest.mocked(Notifications);
const pending = new Map<string, Notifications.NotificationRequestInput>();

const text = { at: 10_200, title: "Flan", body: "C’est prêt" };
const target = { recipeId: "flan", stepIndex: 0 };
const timer: Alert = { ...text, id: "oven", kind: "timer", sound: "chime", target };
const reminder: Alert = { ...text, id: "dough", kind: "reminder", target: null };

beforeEach(() => {
  jest.resetAllMocks();
  pending.clear();
  library.getAllScheduledNotificationsAsync.mockImplementation(async () => [...pending.values()]);
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    pending.set(request.identifier, request);
    return request.identifier;
  });
  library.cancelScheduledNotificationAsync.mockImplementation(async (id) => {
    pending.delete(id);
  });
});

test("a timer is a time-sensitive alarm clock, rounded up to the second", async () => {
  await createAlerts("fr").replacePending("timer", [timer]);
  expect(pending.get("oven")).toMatchObject({
    content: { title: "Flan", sound: "chime_long.wav", interruptionLevel: "timeSensitive" },
    trigger: { type: "date", date: 11_000, delivery: "alarmClock", channelId: "timer-chime-v1" },
  });
});

test("Android alone gets a channel for each sound", async () => {
  await createAlerts("fr").replacePending("timer", []);
  const channels = library.setNotificationChannelAsync.mock.calls.map(([id, { sound }]) => [
    id,
    sound,
  ]);
  const android = [
    ["timer-bell-v1", "bell_long.wav"],
    ["timer-chime-v1", "chime_long.wav"],
    ["timer-cuckoo-v1", "cuckoo_long.wav"],
    ["reminder-v1", undefined],
  ];
  expect(channels).toEqual(Platform.select({ android, ios: [] }));
});

test("a timer paused at once leaves nothing pending", async () => {
  const alerts = createAlerts("fr");
  await Promise.all([alerts.replacePending("timer", [timer]), alerts.replacePending("timer", [])]);
  expect(pending.size).toBe(0);
});

test("an earlier launch's timers are replaced, and its reminders kept", async () => {
  pending.set("oven", toRequest(timer)).set("dough", toRequest(reminder));
  await createAlerts("fr").replacePending("timer", [{ ...timer, id: "cream" }]);
  expect([...pending.keys()]).toEqual(["dough", "cream"]);
});

test("a past date is not scheduled", async () => {
  await createAlerts("fr").replacePending("timer", [{ ...timer, at: -1 }]);
  expect(pending.size).toBe(0);
});

test("one refused alert does not hold back the next", async () => {
  jest.spyOn(console, "warn").mockImplementation(() => {});
  library.scheduleNotificationAsync.mockRejectedValueOnce(new Error("refused"));
  await createAlerts("fr").replacePending("timer", [timer, { ...timer, id: "cream" }]);
  expect([...pending.keys()]).toEqual(["cream"]);
});

test.each([
  [timer, false],
  [reminder, true],
])("in the foreground, only a reminder shows and sounds (%#)", async (alert, isShown) => {
  createAlerts("fr");
  const [handler] = library.setNotificationHandler.mock.lastCall;
  const behaviour = await handler.handleNotification({ request: toRequest(alert) });
  expect(behaviour).toMatchObject({ shouldShowBanner: isShown, shouldPlaySound: isShown });
});

test.each([true, false])("a denial prompts only if the phone allows (%s)", async (canAskAgain) => {
  library.getPermissionsAsync.mockResolvedValue({ status: "denied", granted: false, canAskAgain });
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createAlerts("fr").requestPermission()).toBe(canAskAgain);
});

test("running timers are scheduled again once exact alarms are allowed", async () => {
  library.requestExactAlarmPermissionsAsync.mockResolvedValue({ granted: true });
  const alerts = createAlerts("fr");
  await alerts.replacePending("timer", [timer]);
  await alerts.requestExact();
  expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

test("the tap that launched the app is reported once, with its step", () => {
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request: toRequest(timer) },
  });
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const alerts = createAlerts("fr");
  const listener = jest.fn();
  alerts.onTap(listener);
  alerts.onTap(listener);
  expect(listener.mock.calls).toEqual([[{ id: "oven", kind: "timer", target }]]);
});
