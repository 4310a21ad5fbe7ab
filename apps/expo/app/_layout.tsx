import { PlanReminders } from "@mitron/app/features/plan/reminders";
import { ShareSheet } from "@mitron/app/features/share/sheet";
import { AlertTaps } from "@mitron/app/features/shell/alert-taps";
import { MainStack } from "@mitron/app/features/shell/stack";
import { TimerEngine } from "@mitron/app/features/timers/engine";
import { ExactAlarmsQuestion } from "@mitron/app/features/timers/exact-alarms-question";
import { TimersPanel } from "@mitron/app/features/timers/panel";
import { AppProvider } from "@mitron/app/provider";
import type { ReactElement } from "react";

export { CrashScreen as ErrorBoundary } from "@mitron/app/features/shell/crash-screen";

/** A deep link opens over Home, so that Back has somewhere to go. */
export const unstable_settings = { anchor: "(tabs)" };

export default function AppLayout(): ReactElement {
  return (
    <AppProvider>
      <MainStack />
      <TimersPanel />
      <ShareSheet />
      <ExactAlarmsQuestion />
      <TimerEngine />
      <PlanReminders />
      <AlertTaps />
    </AppProvider>
  );
}
