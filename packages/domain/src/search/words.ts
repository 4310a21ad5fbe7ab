import { foldWords } from "../text";

const LITTLE_WORDS = new Set(
  "a au aux avec d dans de des du en et l la le les pour recette recettes sur un une".split(" "),
);

const SHORTHANDS = new Map([
  ["st", "saint"],
  ["4", "quatre"],
  ["1000", "mille"],
]);

/** No title comes near this. Reading no further keeps a pasted page from freezing the screen. */
const MAX_TYPED_LENGTH = 200;

/** The folded words that tell recipes apart: "Tarte à la fraise" gives tarte and fraise. */
export function keywordsOf(text: string): string[] {
  return foldWords(text)
    .filter((word) => !LITTLE_WORDS.has(word))
    .map((word) => SHORTHANDS.get(word) ?? word);
}

/** Little words count when they are all there is, since "la" may be the start of "lait". */
export function typedWordsOf(typed: string): string[] {
  const text = typed.trim().slice(0, MAX_TYPED_LENGTH);
  const keywords = keywordsOf(text);
  return keywords.length > 0 ? keywords : foldWords(text);
}

/** Puts a space on both sides of every word, so that `includes` can find a word or its start. */
export function spaced(words: string[]): string {
  return ` ${words.join(" ")} `;
}
