import { createCatalogueApi } from "@mitron/domain/catalogue";
import type { Services } from "@mitron/domain/services";
import { bundle } from "../bundled";
import { createAlarm } from "./alarm";
import { createAlerts } from "./alerts";
import { enterPlaybackMode } from "./audio-mode";
import { catalogueAddress } from "./catalogue-address";
import { createMediaFiles } from "./media-files";
import { photoPicker } from "./photo-picker";
import { sharing } from "./sharing";
import { createSpeech } from "./speech";
import { createStorage } from "./storage";
import { createSystem } from "./system";
import { createVoiceInput } from "./voice-input";

/** Call once, at launch: it also sets the audio mode and the notification handler. */
export function createDeviceServices(): Services {
  enterPlaybackMode();
  const system = createSystem();
  const address = catalogueAddress();

  return {
    system,
    userStorage: createStorage("user"),
    catalogueStorage: createStorage("catalogue"),
    bundle,
    catalogueApi: address ? createCatalogueApi(address) : null,
    mediaFiles: createMediaFiles(),
    voiceInput: createVoiceInput(),
    speech: createSpeech(),
    alerts: createAlerts(system.language),
    alarm: createAlarm(),
    photoPicker,
    sharing,
  };
}
