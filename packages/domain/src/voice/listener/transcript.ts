import { isDurationWord } from "../grammar/durations";
import { splitWords, type Word } from "../grammar/words";

/** One word, or a whole number or duration: "une heure et quart" may be rewritten as "1h15". */
export type WordGroup = { key: string; words: Word[] };

const AMOUNT_KEY = "#";
const AMOUNT_LINKS = ["et", "d"];

/** How far a revision may move a word, nearest first. */
const SHIFTS = [0, -1, 1, -2, 2];

export function groupWords(transcript: string): WordGroup[] {
  const words = splitWords(transcript);
  const groups: WordGroup[] = [];
  for (const [position, word] of words.entries()) {
    const previous = groups.at(-1);
    const linked = AMOUNT_LINKS.includes(word.folded) ? words[position + 1] : word;
    if (previous?.key === AMOUNT_KEY && linked && isDurationWord(linked.folded)) {
      previous.words.push(word);
    } else {
      groups.push({ key: isDurationWord(word.folded) ? AMOUNT_KEY : word.stem, words: [word] });
    }
  }
  return groups;
}

/** The start of `heard` that was already `used`, found by position so that a repeat still counts. */
export function usedPart(heard: WordGroup[], used: WordGroup[]): WordGroup[] {
  const lastKey = used.at(-1)?.key;
  const shift = SHIFTS.find((by) => heard[used.length - 1 + by]?.key === lastKey);
  return shift === undefined ? used : heard.slice(0, used.length + shift);
}

/** Whether too little of `used` is left for `heard` to be a revision of it. */
export function startsOver(heard: WordGroup[], used: WordGroup[]): boolean {
  // "Étape" after "étape suivante" is the first word of another command.
  if (heard.length === 1) return heard[0]?.key !== used.at(-1)?.key;
  const keys = new Set(heard.map((group) => group.key));
  return used.filter((group) => keys.has(group.key)).length < used.length / 2;
}
