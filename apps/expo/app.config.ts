import type { ExpoConfig } from "expo/config";
import french from "./locales/fr.json";

const APP_ID = "app.mitron";
const GREEN = "#4d7652";
const PAGE = "#f6f7f6";

export default function appConfig(): ExpoConfig {
  checkCatalogueUrl(process.env.EXPO_PUBLIC_CATALOGUE_URL?.trim());

  return {
    name: "Mitron",
    slug: "mitron",
    scheme: "mitron",
    version: "1.0.0",
    platforms: ["ios", "android"],
    orientation: "portrait",
    icon: "./assets/brand/icon.png",
    locales: { fr: "./locales/fr.json", en: "./locales/en.json" },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      userInterfaceStyle: "light",
      // Each plugin keeps a permission text that is already here. Setting its own option to
      // false would remove the microphone for the whole app.
      infoPlist: { ...french.ios, CFBundleDevelopmentRegion: "fr" },
      entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      // Without it, an alert may come an hour late. Google Play keeps USE_EXACT_ALARM for clocks.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      adaptiveIcon: {
        foregroundImage: "./assets/brand/adaptive-icon.png",
        monochromeImage: "./assets/brand/monochrome-icon.png",
        backgroundColor: GREEN,
      },
    },
    plugins: [
      "expo-router",
      "expo-image-picker",
      "expo-speech-recognition",
      ["expo-audio", { enableBackgroundPlayback: false }],
      ["expo-localization", { supportedLocales: ["fr", "en"] }],
      [
        "expo-notifications",
        {
          enableRemoteNotifications: false,
          icon: "./assets/brand/notification-icon.png",
          color: GREEN,
          sounds: ["bell", "chime", "cuckoo"].map((name) => `./assets/sounds/${name}_long.wav`),
        },
      ],
      [
        "expo-splash-screen",
        { image: "./assets/brand/splash.png", imageWidth: 160, backgroundColor: PAGE },
      ],
      "./plugins/with-media-out-of-backup.ts",
    ],
  };
}

// A release build blocks plain HTTP, and its catalogue check would fail without a word.
function checkCatalogueUrl(url: string | undefined): void {
  if (!url || (URL.canParse(url) && new URL(url).protocol === "https:")) return;
  throw new Error(`EXPO_PUBLIC_CATALOGUE_URL must be an https:// address, but is "${url}"`);
}
