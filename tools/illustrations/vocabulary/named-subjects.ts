/** Everyday names that stand for a form and its first layers. */
export const NAMED_SUBJECTS: Record<string, string> = {
  "lait vanillé": "liquide lait + graines de vanille + gousse de vanille",
  "jaunes blanchis": "mousse jaune pâle",
  "blancs montés": "neige blanc",
  "crème fouettée": "neige lait",
  "crème pâtissière": "crème vanille",
  "crème anglaise": "appareil vanille + graines de vanille",
  "beurre pommade": "crème beurre",
  "beurre fondu": "liquide beurre",
  "chocolat fondu": "appareil chocolat noir",
};
