import { foldText } from "../../text";

export type Word = {
  folded: string;
  /** The same for words that sound alike: "répète", "répéter", "répétez". */
  stem: string;
  /** As it was written, with the space, hyphen or apostrophe before it. */
  written: string;
};

const LETTER = "a-zà-öø-ÿœ";
// Digits and letters part, so that "1h30" is three words; "1,5" and "3/4" stay whole.
const WORD = new RegExp(`([${LETTER}]+)|\\d+(?:[.,/:]\\d+)*|[½¼¾]`, "gi");
const LEADING_SEPARATORS = new RegExp(`^[^${LETTER}\\d½¼¾]+`, "i");
const HESITATIONS = new Set(["euh", "heu", "hum", "hmm"]);

/** What a recogniser may write, and what was said. It takes "une heure trente" for a time of day. */
const REWRITINGS: [written: RegExp, said: string][] = [
  [/\+/g, " plus "],
  [/ -(?=\d)/g, " moins "],
  [/(\d):(?=[0-5]\d\b)/g, "$1h"],
  [/\bsuis vent\b/gi, "suivant"],
  [/\bet tape\b/gi, "étape"],
];

export function splitWords(text: string): Word[] {
  let composed = text.normalize("NFC");
  for (const [written, said] of REWRITINGS) composed = composed.replace(written, said);
  const words: Word[] = [];
  let start = 0;
  for (const match of composed.matchAll(WORD)) {
    const [token, letters] = match;
    const folded = letters ? foldText(letters) : token;
    const end = match.index + token.length;
    words.push({ folded, stem: stemOf(folded), written: composed.slice(start, end) });
    start = end;
  }
  return words.filter((word) => !HESITATIONS.has(word.folded));
}

export function writtenText(words: Word[]): string {
  return words
    .map((word) => word.written)
    .join("")
    .replace(LEADING_SEPARATORS, "");
}

export function foldedText(words: Word[]): string {
  return words.map((word) => word.folded).join(" ");
}

/** The stems of a list of folded words, parted by white space. */
export function stemSet(list: string): Set<string> {
  return new Set(list.trim().split(/\s+/).map(stemOf));
}

function stemOf(folded: string): string {
  if (folded.length <= 3) return folded;
  return folded.replace(/(er|ez|ee?s?|s|x)$/, "").replace(/ent$/, "ant");
}
