import { atom } from "jotai";
import {
  type DownloadOutcome,
  downloadMedia,
  type MediaStock,
  takeStock,
} from "../catalogue/download-media";
import { mediaListAtom } from "./catalogue";
import { servicesAtom } from "./services";
import { changeSettingsAtom, settingsAtom } from "./settings";

/** Null until the media folder has been looked at. */
export const mediaStockAtom = atom<MediaStock | null>(null);

export const lastDownloadOutcomeAtom = atom<DownloadOutcome | null>(null);

const downloadUnderWayAtom = atom<AbortController | null>(null);

export const takeStockAtom = atom(null, async (get, set): Promise<void> => {
  const stock = await takeStock(get(mediaListAtom), get(servicesAtom).mediaFiles);
  set(mediaStockAtom, stock);
  // An update brings new keys, and an iPhone short of space empties the folder.
  if (stock.missing.length > 0 && get(settingsAtom).mediaOfflineState === "complete") {
    set(changeSettingsAtom, { mediaOfflineState: "none" });
  }
});

export const downloadMediaAtom = atom(null, async (get, set): Promise<void> => {
  const { catalogueApi, mediaFiles, system } = get(servicesAtom);
  if (!catalogueApi || get(downloadUnderWayAtom)) return;

  const controller = new AbortController();
  set(downloadUnderWayAtom, controller);
  set(changeSettingsAtom, { mediaOfflineState: "downloading" });
  // The loop stops when the phone locks.
  const letSleep = system.keepAwake("download");
  const outcome = await downloadMedia(get(mediaListAtom), {
    catalogueApi,
    mediaFiles,
    signal: controller.signal,
    onProgress: (stock) => set(mediaStockAtom, stock),
  });
  letSleep();
  if (controller.signal.aborted) return;

  set(downloadUnderWayAtom, null);
  set(lastDownloadOutcomeAtom, outcome);
  set(changeSettingsAtom, { mediaOfflineState: outcome === "complete" ? "complete" : "failed" });
  await set(takeStockAtom);
});

export const cancelDownloadAtom = atom(null, (get, set): void => {
  get(downloadUnderWayAtom)?.abort();
  set(downloadUnderWayAtom, null);
  set(changeSettingsAtom, { mediaOfflineState: "none" });
});

export const removeDownloadsAtom = atom(null, async (get, set): Promise<void> => {
  const { mediaFiles } = get(servicesAtom);
  set(cancelDownloadAtom);
  await mediaFiles.remove(await mediaFiles.keys());
  await set(takeStockAtom);
});

/** At launch, "downloading" means that the app was ended in the middle. */
export const resumeDownloadAtom = atom(null, async (get, set): Promise<void> => {
  if (get(settingsAtom).mediaOfflineState === "downloading") await set(downloadMediaAtom);
});
