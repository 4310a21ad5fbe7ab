import { foldText } from "../text";

/** "d'huile" and "d'œufs", but "de haricots" and "de yaourt". */
const ELIDES = /^(?!haricot|houx)[aeiouh]/;

/** What a kitchen counts is feminine when it ends in -e, but for these. */
const FEMININE_WITHOUT_E = ["fleur", "noix"];
const MASCULINE_WITH_E = ["jaune", "pétale", "zeste", "sucre", "pamplemousse", "cube", "disque"];

/** The plural starts at two: "1½ œuf". */
export function isPlural(quantity: number): boolean {
  return quantity >= 2;
}

/** "de farine", "d'amandes". */
export function withDe(name: string): string {
  return ELIDES.test(foldText(name)) ? `d'${name}` : `de ${name}`;
}

export function isFeminine(singularName: string): boolean {
  const [noun = ""] = singularName.toLowerCase().split(/[ -]/);
  return noun.endsWith("e") ? !MASCULINE_WITH_E.includes(noun) : FEMININE_WITHOUT_E.includes(noun);
}
