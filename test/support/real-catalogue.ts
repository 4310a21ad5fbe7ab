import { bundle } from "../../apps/expo/bundled";
import { createPhone } from "../fakes/phone";

/** A fresh install of the catalogue that ships, with no network. */
export function offlinePhoneWithRealCatalogue(options = {}) {
  const phone = createPhone({ bundle, ...options });
  phone.catalogueApi.trouble = "offline";
  return phone;
}
