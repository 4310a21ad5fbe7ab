import { execFileSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";
import { TIMER_SOUNDS } from "@mitron/domain/services";
import english from "./locales/en.json";
import french from "./locales/fr.json";

function introspect(catalogueUrl: string) {
  const command = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
  const env = {
    ...process.env,
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    EXPO_PUBLIC_CATALOGUE_URL: catalogueUrl,
  };
  const options = { cwd: __dirname, env, encoding: "utf8", stdio: "pipe" } as const;
  return JSON.parse(execFileSync(process.execPath, command, options));
}

const config = introspect("https://recipes.example");
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const permissions = manifest["uses-permission"]
  .filter(({ $ }) => $["tools:node"] !== "remove")
  .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

test("an iPhone's permission texts are French", () => {
  expect(infoPlist).toMatchObject(french.ios);
});

test("each permission text has an English version", () => {
  expect(Object.keys(english.ios)).toEqual(Object.keys(french.ios));
});

test("Android may record and ring on time", () => {
  expect(permissions).toEqual(expect.arrayContaining(["RECORD_AUDIO", "SCHEDULE_EXACT_ALARM"]));
});

test("notifications are time-sensitive, and there is no push", () => {
  expect(entitlements).toEqual({ "com.apple.developer.usernotifications.time-sensitive": true });
});

test("nothing plays in the background", () => {
  expect(infoPlist.UIBackgroundModes).toBeUndefined();
  expect(permissions).not.toContain("FOREGROUND_SERVICE");
});

test("Android's backup follows the app's own rules", () => {
  expect(manifest.application[0].$).toMatchObject({
    "android:fullBackupContent": "@xml/backup_rules",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
});

test.each(TIMER_SOUNDS)("the %s sound ships for notifications", (sound) => {
  const [, { sounds }] = config.plugins.find(([name]) => name === "expo-notifications");
  const path = `./assets/sounds/${sound}_long.wav`;
  expect(sounds).toContain(path);
  expect(existsSync(join(__dirname, path))).toBe(true);
});

test("a server address that is not HTTPS stops the build", () => {
  expect(() => introspect("http://recipes.example")).toThrow("must be an https:// address");
});
