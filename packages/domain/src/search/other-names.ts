import { foldText } from "../text";

/** By the start of a title, what the same pastry is called in another region or another book. */
const OTHER_NAMES: [titleStart: string, names: string][] = [
  ["anisbredele", "bredele"],
  ["biscuits à la cuillère", "boudoirs"],
  ["bruns de Bâle", "brunsli, bredele"],
  ["bugnes", "oreillettes, merveilles"],
  ["butterbredele", "bredele"],
  ["cannelés", "canelés bordelais, de Bordeaux"],
  ["croissants de lune", "vanillekipferl, bredele"],
  ["crème au citron", "lemon curd"],
  ["étoiles à la cannelle", "zimtsterne, bredele"],
  ["flan pâtissier", "flan parisien"],
  ["kouglof", "kougelhopf, kugelhopf, gugelhupf"],
  ["leckerlis", "bredele"],
  ["mannele", "manala, mannala"],
  ["mi-cuits au chocolat", "moelleux, cœur coulant"],
  ["œufs à la neige", "îles flottantes"],
  ["pains au chocolat", "chocolatines"],
  ["pains aux raisins", "escargots"],
  ["rochers à la noix de coco", "congolais"],
  ["sablés en damier", "bredele"],
  ["schwowebredele", "bredele"],
  ["spitzbuben", "lunettes, bredele"],
  ["springerle", "bredele"],
  ["spritzbredele", "bredele"],
  ["tarte de Linz", "linzertorte"],
];

export function otherNamesOf(title: string): string {
  const folded = foldText(title);
  return OTHER_NAMES.find(([titleStart]) => folded.startsWith(foldText(titleStart)))?.[1] ?? "";
}
