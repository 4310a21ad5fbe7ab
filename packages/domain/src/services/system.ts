import type { Language } from "../text";

export type Unsubscribe = () => void;

export interface System {
  language: Language;
  isForeground(): boolean;
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(reason: string): () => void;
  /** Opens the app's page in the phone's Settings. */
  openSettings(): void;
}
