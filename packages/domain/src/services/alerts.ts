import type { Unsubscribe } from "./system";

export const TIMER_SOUNDS = ["bell", "chime", "cuckoo"] as const;
export type TimerSound = (typeof TIMER_SOUNDS)[number];

export type AlertKind = "timer" | "reminder";

/** Where a tap on the notification leads. */
export type AlertTarget = { recipeId: string; stepIndex: number };

export type Alert = {
  id: string;
  /** Epoch milliseconds. */
  at: number;
  title: string;
  body: string;
  target: AlertTarget | null;
} & ({ kind: "timer"; sound: TimerSound } | { kind: "reminder" });

export type AlertTap = { id: string; kind: AlertKind; target: AlertTarget | null };

/** Local notifications. A timer's is silent and hidden in the foreground, where the app rings. */
export interface Alerts {
  isAllowed(): Promise<boolean>;
  /** Prompts if the phone still lets the app ask. */
  requestPermission(): Promise<boolean>;
  /** False while Android may deliver alerts late. */
  isExact(): Promise<boolean>;
  /** Opens Android's "Alarms and reminders" setting. */
  requestExact(): Promise<void>;
  /** Makes `alerts` the only pending ones of their kind. Calls take effect in the order made. */
  replacePending(kind: AlertKind, alerts: Alert[]): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onTap(listener: (tap: AlertTap) => void): Unsubscribe;
}

/** The app's own ringing, with haptics. */
export interface Alarm {
  /** Loops until `stop`. */
  ring(sound: TimerSound): void;
  /** Plays once. */
  preview(sound: TimerSound): void;
  stop(): void;
}
