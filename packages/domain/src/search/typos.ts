/** Nearly every shorter word is one letter away from several others. */
const MIN_LENGTH = 4;

/** From this length, a mistyped word may also be unfinished: "frambio". */
const MIN_UNFINISHED_LENGTH = 6;

/** The words that `typed` would be but for one wrong, extra, missing or swapped letter. */
export function correctionsOf(typed: string, vocabulary: string): string[] {
  if (typed.length < MIN_LENGTH) return [];
  const shortest = typed.length - 1;
  const longest = typed.length < MIN_UNFINISHED_LENGTH ? typed.length + 1 : Infinity;
  // One slip cannot spoil both sides of the middle letter, which rules out most words cheaply.
  const middle = Math.floor((typed.length - 1) / 2);
  return [typed.slice(0, middle), typed.slice(middle + 1)]
    .flatMap((side) => wordsContaining(side, vocabulary))
    .filter((word) => word.length >= shortest && word.length <= longest && startsLike(word, typed));
}

function wordsContaining(letters: string, vocabulary: string): string[] {
  const words: string[] = [];
  let position = vocabulary.indexOf(letters);
  while (position >= 0) {
    const end = vocabulary.indexOf(" ", position);
    words.push(vocabulary.slice(vocabulary.lastIndexOf(" ", position) + 1, end));
    position = vocabulary.indexOf(letters, position + 1);
  }
  return words;
}

function startsLike(word: string, typed: string): boolean {
  let slip = 0;
  while (slip < typed.length && typed[slip] === word[slip]) slip += 1;

  const afterSlip = typed.slice(slip + 1);
  const isWrong = word.startsWith(afterSlip, slip + 1);
  const isExtra = word.startsWith(afterSlip, slip);
  const isMissing = word.startsWith(typed.slice(slip), slip + 1);
  const isSwapped =
    typed[slip] === word[slip + 1] &&
    typed[slip + 1] === word[slip] &&
    word.startsWith(typed.slice(slip + 2), slip + 2);
  return isWrong || isExtra || isMissing || isSwapped;
}
