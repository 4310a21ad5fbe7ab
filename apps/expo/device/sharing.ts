import type { Sharing } from "@mitron/domain/services";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import FileShare from "react-native-share";

export const sharing: Sharing = {
  async share({ text, photoUri }) {
    // React Native's Share drops the file on Android.
    if (photoUri && Platform.OS === "android") {
      await FileShare.open({
        message: text,
        url: photoUri,
        type: "image/jpeg",
        failOnCancel: false,
      });
      // The outcome comes from the other app, and a real share can look cancelled.
      return "system";
    }

    const result = await Share.share({ message: text, url: photoUri ?? undefined });
    if (result.action === Share.dismissedAction) return "dismissed";
    return result.activityType ?? "system";
  },

  async copy(text) {
    await setStringAsync(text);
  },
};
