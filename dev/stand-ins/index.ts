import type { Services, System } from "@mitron/domain/services";
import { bundle } from "../../apps/expo/bundled";
import { alarm, alerts } from "./alerts";
import { isSet } from "./conditions";
import { catalogueApi, mediaFiles } from "./network";
import { photoPicker, sharing } from "./sharing";
import { createBrowserStorage } from "./storage";
import { speech, voiceInput } from "./voice";

const system: System = {
  language: isSet("english") ? "en" : "fr",
  isForeground: () => !document.hidden,
  onForegroundChange(listener) {
    const report = (): void => listener(!document.hidden);
    document.addEventListener("visibilitychange", report);
    return () => document.removeEventListener("visibilitychange", report);
  },
  keepAwake: () => () => {},
  openSettings: () => window.alert("A phone opens its Settings here. Use the dev panel instead."),
};

export const browserServices: Services = {
  system,
  userStorage: createBrowserStorage("user"),
  catalogueStorage: createBrowserStorage("catalogue"),
  bundle,
  catalogueApi,
  mediaFiles,
  voiceInput,
  speech,
  alerts,
  alarm,
  photoPicker,
  sharing,
};
