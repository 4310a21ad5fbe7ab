import type { Command, TimerTarget } from "./command";
import { type Reading, readPhrase } from "./grammar/match";
import { isFood } from "./grammar/pantry";
import type { SlotValues } from "./grammar/slots";
import { foldedText, splitWords, type Word } from "./grammar/words";
import { PHRASES, TIMER_ANSWER } from "./phrases";

const MAX_UTTERANCE_LENGTH = 200;
const LEAD_INS = "[<leadIn> [<leadIn> [<leadIn> [<leadIn>]]]]";
const POLITE_ENDING = "[<please> [<please>]]";

/**
 * The command that the whole utterance is, lead-ins and polite words aside, or null.
 * "Combien de…" knows the staples of pastry; `ingredientNames` adds those of the open recipe.
 */
export function parseCommand(
  utterance: string,
  { ingredientNames = [] }: { ingredientNames?: string[] } = {},
): Command | null {
  const starts = possibleStarts(utterance);
  for (const [type, phrase] of PHRASES) {
    const slots = readWhole(phrase, starts);
    if (!slots) continue;
    if (slots.ingredient && !isFood(slots.ingredient, ingredientNames)) continue;
    // Each row holds the slots that its type needs, which the compiler cannot see in a string.
    return { type, ...slots } as Command;
  }
  return null;
}

/**
 * The timer named in answer to "Quel minuteur ?": "le deux", "celui du four", "tous".
 * Try it before `parseCommand`, which takes "minuteur deux" for a new two-minute timer.
 */
export function parseTimerAnswer(utterance: string): TimerTarget | null {
  const target = readWhole(TIMER_ANSWER, possibleStarts(utterance))?.target ?? null;
  return target?.by === "name" && parseCommand(utterance) ? null : target;
}

/** The words after the lead-ins, with and without the last one, since "allez" may be the verb. */
function possibleStarts(utterance: string): Reading[] {
  if (utterance.length > MAX_UTTERANCE_LENGTH) return [];
  const starts = readPhrase(LEAD_INS, [{ slots: {}, rest: splitWords(utterance) }]);
  return starts
    .sort((a, b) => a.rest.length - b.rest.length)
    .slice(0, 2)
    .map(({ slots, rest }) => ({ slots, rest: saidOnce(rest) }));
}

/** A cook who fears not being heard says it twice in one breath: "suivant, suivant". */
function saidOnce(words: Word[]): Word[] {
  const firstHalf = words.slice(0, Math.floor(words.length / 2));
  return foldedText(firstHalf) === foldedText(words.slice(firstHalf.length)) ? firstHalf : words;
}

/** The shortest label wins, so that "une heure trois quarts" is not an hour named "trois quarts". */
function readWhole(phrase: string, starts: Reading[]): SlotValues | undefined {
  return readPhrase(POLITE_ENDING, readPhrase(phrase, starts))
    .filter((reading) => reading.rest.length === 0)
    .map((reading) => reading.slots)
    .sort((a, b) => (a.label?.length ?? 0) - (b.label?.length ?? 0))[0];
}
