import { withoutPlural } from "../text";
import { correctionsOf } from "./typos";
import { typedWordsOf } from "./words";

const MIN_ENDING_LENGTH = 6;

/** What one typed word may look like in spaced text. Empty when no recipe has such a word. */
export type Term = string[];

export function termsOf(typed: string, vocabulary: string): Term[] {
  return joinSplitWords(typedWordsOf(typed), vocabulary).map((word) => {
    const forms = knownFormsOf(word, vocabulary);
    if (forms.length > 0) return forms;
    return [...endingsOf(word, vocabulary), ...correctedFormsOf(word, vocabulary)];
  });
}

export function hasTerm(words: string, term: Term): boolean {
  return term.some((form) => words.includes(form));
}

/** The singular has to be a whole word, or "noix" would find "noir" and "noisette". */
function knownFormsOf(word: string, vocabulary: string): Term {
  const singular = withoutPlural(word);
  const forms = singular === word ? [` ${word}`] : [` ${word}`, ` ${singular} `];
  return forms.filter((form) => vocabulary.includes(form));
}

/** "bredele" is only ever the end of a word: Butterbredele, Anisbredele. */
function endingsOf(word: string, vocabulary: string): Term {
  const ending = withoutPlural(word);
  const form = `${ending} `;
  return ending.length >= MIN_ENDING_LENGTH && vocabulary.includes(form) ? [form] : [];
}

function correctedFormsOf(word: string, vocabulary: string): Term {
  const spellings = [...new Set([word, withoutPlural(word)])];
  const corrections = spellings.flatMap((spelling) => correctionsOf(spelling, vocabulary));
  return [...new Set(corrections.flatMap((correction) => knownFormsOf(correction, vocabulary)))];
}

/** "mille feuille" is one word in the catalogue. */
function joinSplitWords(words: string[], vocabulary: string): string[] {
  const [first, second, ...rest] = words;
  if (first === undefined || second === undefined) return words;

  const joined = withoutPlural(first) + second;
  // One letter is more likely the start of the next word: "pâte s" is not "pâtes".
  return second.length > 1 && knownFormsOf(joined, vocabulary).length > 0
    ? [joined, ...joinSplitWords(rest, vocabulary)]
    : [first, ...joinSplitWords([second, ...rest], vocabulary)];
}
