import { atom } from "jotai";
import { toast } from "sonner-native";
import { commonMessages } from "../messages/common";
import { updateCatalogueAtom } from "./catalogue";
import { resumeDownloadAtom } from "./downloads";
import { languageAtom } from "./services";
import { refreshShoppingListAtom } from "./shopping";
import { repairUserDataAtom } from "./user-data";

const WARNING_MS = 15_000;

/** The chores of a launch. None of them holds up the first screen. */
export const launchAtom = atom(null, async (get, set): Promise<void> => {
  if (set(repairUserDataAtom))
    toast.warning(commonMessages[get(languageAtom)].dataSetAside, { duration: WARNING_MS });
  await set(updateCatalogueAtom);
  set(refreshShoppingListAtom);
  await set(resumeDownloadAtom);
});
