import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Read out by the screen reader, if one is on. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** For text that changes away from the finger. An iPhone has no live regions. */
export function useAnnouncedChanges(text: string): void {
  const announced = useRef(text);
  useEffect(() => {
    if (text !== announced.current) announce(text);
    announced.current = text;
  }, [text]);
}
