import { atom } from "jotai";
import { commonMessages } from "../messages/common";
import { notify } from "../notify";
import { updateCatalogueAtom } from "./catalogue";
import { resumeDownloadAtom } from "./downloads";
import { languageAtom } from "./services";
import { refreshShoppingListAtom } from "./shopping";
import { repairUserDataAtom } from "./user-data";

/** The chores of a launch. None of them holds up the first screen. */
export const launchAtom = atom(null, async (get, set): Promise<void> => {
  if (set(repairUserDataAtom)) notify("warning", commonMessages[get(languageAtom)].dataSetAside);
  await set(updateCatalogueAtom);
  set(refreshShoppingListAtom);
  await set(resumeDownloadAtom);
});
