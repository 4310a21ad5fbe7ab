import { colours } from "@mitron/ui";
import { Stack } from "expo-router";
import type { ReactElement } from "react";
import { CrashScreen } from "./crash-screen";

export function MainStack(): ReactElement {
  return (
    <Stack
      unstable_screenErrorBoundary={CrashScreen}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colours.page } }}
    >
      <Stack.Screen name="(tabs)" />
      {/* The iPhone's back swipe would compete with the swipe to the previous step. */}
      <Stack.Screen
        name="recipe/[id]/cook"
        dangerouslySingular
        options={{ gestureEnabled: false, fullScreenGestureEnabled: false }}
      />
    </Stack>
  );
}
