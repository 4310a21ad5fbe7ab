import { splitCatalogue } from "@mitron/domain/catalogue";
import { fixtureCatalogue } from "../../dev/fixture/catalogue";
import { createFakeCatalogueApi } from "../../dev/fixture/catalogue-api";
import { createFakeAlarm, createFakeAlerts } from "./alerts";
import { createFakeMediaFiles } from "./media-files";
import { createFakeStorage } from "./storage";
import { createFakeSystem } from "./system";
import { createFakeVoiceInput } from "./voice-input";

/** All the services, as fakes that a test can steer and inspect. It outlives the app's restarts. */
export function createPhone({
  language = "en",
  catalogue = fixtureCatalogue(),
  voice = {},
  ...services
} = {}) {
  const catalogueApi = createFakeCatalogueApi(catalogue);
  return {
    system: createFakeSystem(language),
    userStorage: createFakeStorage(),
    catalogueStorage: createFakeStorage(),
    bundle: bundleOf(catalogue),
    catalogueApi,
    mediaFiles: createFakeMediaFiles(catalogueApi),
    voiceInput: createFakeVoiceInput(voice),
    speech: { say: jest.fn(async () => {}), stop: jest.fn() },
    alerts: createFakeAlerts(),
    alarm: createFakeAlarm(),
    photoPicker: {
      pick: jest.fn(async () => ({ status: "picked", uri: "file:///cache/bake.jpg" })),
      recover: jest.fn(async () => null),
      forget: jest.fn(async () => {}),
    },
    sharing: { share: jest.fn(async () => "system"), copy: jest.fn(async () => {}) },
    ...services,
  };
}

export function bundleOf(catalogue) {
  const parts = Object.entries(splitCatalogue(catalogue)).map(([name, part]) => [
    name,
    jest.fn(() => part),
  ]);
  return { parts: Object.fromEntries(parts), images: {} };
}

export function storedData(phone, key) {
  return JSON.parse(phone.userStorage.get(key)).data;
}
