import type { Alarm, Alerts } from "./alerts";
import type { CatalogueApi, CatalogueBundle, MediaFiles } from "./catalogue";
import type { PhotoPicker, Sharing } from "./sharing";
import type { KeyValueStore } from "./storage";
import type { System } from "./system";
import type { Speech, VoiceInput } from "./voice";

export * from "./alerts";
export * from "./catalogue";
export * from "./sharing";
export * from "./storage";
export * from "./system";
export * from "./voice";

/** All that the app asks of the phone. An entry point hands these in. */
export type Services = {
  system: System;
  userStorage: KeyValueStore;
  catalogueStorage: KeyValueStore;
  bundle: CatalogueBundle;
  /** Null in a build that has no server address. */
  catalogueApi: CatalogueApi | null;
  mediaFiles: MediaFiles;
  voiceInput: VoiceInput;
  speech: Speech;
  alerts: Alerts;
  alarm: Alarm;
  photoPicker: PhotoPicker;
  sharing: Sharing;
};
