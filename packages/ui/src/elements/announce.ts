import { AccessibilityInfo } from "react-native";

/** Read out by the screen reader, if one is on. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}
