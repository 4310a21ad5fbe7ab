import { colours, SheetHost } from "@mitron/ui";
import { StatusBar } from "expo-status-bar";
import { useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";
import { launchAtom } from "../atoms/launch";
import { useForegroundTracking } from "./foreground";

/** Toasts show under a screen's header, so that Back stays in reach. */
const HEADER_HEIGHT = 60;

const TOAST_LOOK = {
  style: { backgroundColor: colours.ink, minHeight: 56, paddingVertical: 8 },
  textContainerStyle: { flexDirection: "row", alignItems: "center", gap: 8 },
  titleStyle: { flex: 1, color: colours.card, fontSize: 15 },
  buttonsStyle: { marginTop: 0 },
  actionButtonStyle: { minHeight: 48, justifyContent: "center", backgroundColor: colours.tint },
  actionButtonTextStyle: { color: colours.ink },
} as const;

/** The router supplies the safe area, and the entry point the services. */
export function AppProvider({ children }: { children: ReactNode }): ReactElement {
  const launch = useSetAtom(launchAtom);
  const insets = useSafeAreaInsets();
  useForegroundTracking();
  useEffect(() => {
    launch();
  }, [launch]);

  return (
    <GestureHandlerRootView>
      <StatusBar style="dark" />
      <SheetHost>{children}</SheetHost>
      {/* The full-window overlay would hide the whole app from VoiceOver while a toast shows. */}
      <Toaster
        fullWindowOverlay={false}
        theme="dark"
        icons={{ info: null }}
        offset={insets.top + HEADER_HEIGHT}
        toastOptions={TOAST_LOOK}
      />
    </GestureHandlerRootView>
  );
}
