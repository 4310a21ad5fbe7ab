export type Language = "fr" | "en";

/** Lower-case words without accents, ligatures or punctuation: "Jaune d’Œuf" gives "jaune d oeuf". */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae")
    .replace(/[^a-z0-9]+/g, " ")
    .trim();
}

export function foldWords(text: string): string[] {
  return foldText(text).split(" ").filter(Boolean);
}

/** Drops a folded word's plural ending, so that "pistaches" and "pistache" compare equal. */
export function withoutPlural(word: string): string {
  return word.length > 3 ? word.replace(/[sx]$/, "") : word;
}
