import type { FormName } from "../../illustrations/vocabulary/forms";

/** For the forms whose usual words would hide that they are chocolate. */
export const CHOCOLATE_PHRASES: Partial<Record<FormName, string>> = {
  morceaux: "des morceaux de chocolat",
  appareil: "une préparation au chocolat",
  crème: "une crème au chocolat",
  masse: "une masse au chocolat",
  boudin: "un boudin au chocolat",
  brins: "trois boudins au chocolat",
};
