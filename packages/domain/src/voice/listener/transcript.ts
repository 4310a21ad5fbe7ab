import { isDurationWord } from "../grammar/durations";
import { splitWords, type Word } from "../grammar/words";

/** One word, or a whole number or duration: "une heure trente" may be rewritten as "1h30". */
export type Term = { key: string; words: Word[] };

const AMOUNT_KEY = "#";
/** How far a revision may move a word, nearest first. */
const SHIFTS = [0, -1, 1, -2, 2];

export function splitTerms(transcript: string): Term[] {
  const terms: Term[] = [];
  for (const word of splitWords(transcript)) {
    const key = isDurationWord(word.folded) ? AMOUNT_KEY : word.stem;
    const previous = terms.at(-1);
    if (key === AMOUNT_KEY && previous?.key === AMOUNT_KEY) previous.words.push(word);
    else terms.push({ key, words: [word] });
  }
  return terms;
}

/** The words of `heard` past those already `used`, by position so that a repeat still counts. */
export function unusedWords(heard: Term[], used: Term[]): Word[] {
  const lastKey = used.at(-1)?.key;
  const shift = SHIFTS.find((by) => heard[used.length - 1 + by]?.key === lastKey) ?? 0;
  return heard.slice(used.length + shift).flatMap((term) => term.words);
}

/** False when too little of `used` is left for `heard` to be a revision of it. */
export function continues(heard: Term[], used: Term[]): boolean {
  const keys = new Set(heard.map((term) => term.key));
  return used.filter((term) => keys.has(term.key)).length >= used.length / 2;
}
