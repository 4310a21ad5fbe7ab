import { announce } from "@mitron/ui";
import { toast } from "sonner-native";

const DURATIONS_MS = { success: 2500, warning: 8000, error: 8000 };

/** A toast, also for screen readers. The same words replace themselves instead of piling up. */
export function notify(kind: keyof typeof DURATIONS_MS, text: string): void {
  toast[kind](text, { id: text, duration: DURATIONS_MS[kind] });
  announce(text);
}

export function offerUndo(text: string, label: string, undo: () => void): void {
  function onClick(): void {
    toast.dismiss(id);
    undo();
  }
  const id = toast(text, { duration: DURATIONS_MS.warning, action: { label, onClick } });
  announce(text);
}

export function dismissNotices(): void {
  toast.dismiss();
}
