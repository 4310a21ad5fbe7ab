export type Condition =
  "english" | "offline" | "microphoneDenied" | "notificationsDenied" | "photosDenied" | "diskFull";

// In the tab's own storage, so that a reload starts the app under the same conditions.

export function isSet(condition: Condition): boolean {
  return sessionStorage.getItem(condition) === "true";
}

export function setCondition(condition: Condition, isOn: boolean): void {
  sessionStorage.setItem(condition, String(isOn));
}
