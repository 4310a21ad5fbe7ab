/**
 * What holds or carries the subject. "moule" is the tin that suits the subject's form. "plaque" is
 * lined with paper, and "plaque nue" is bare or buttered.
 */
export const PLACES = [
  "cul-de-poule",
  "bol",
  "casserole",
  "faitout",
  "poêle",
  "robot",
  "mixeur",
  "pichet",
  "bocal",
  "plat",
  "plan de travail",
  "planche",
  "marbre",
  "plaque",
  "plaque nue",
  "tapis sur plaque",
  "grille",
  "grille sur papier",
  "assiette",
  "papier",
  "tapis",
  "cercle",
  "cadre",
  "moule",
] as const;

export type Place = (typeof PLACES)[number];

export const TRAYS: readonly Place[] = ["plaque", "plaque nue", "tapis sur plaque"];
