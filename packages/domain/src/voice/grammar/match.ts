import { SLOTS, type Slots } from "./slots";
import { VOCABULARY } from "./vocabulary";
import { splitWords, type Word } from "./words";

/** One way to read the start of an utterance: the values found, and the words left. */
type Reading = { slots: Slots; rest: Word[] };
type Matcher = (reading: Reading) => Reading[];

const PHRASE_TOKEN = /[()[\]|]|<\w+>|\{\w+\}|[^()[\]|<{\s]+/g;
const matchers = new Map<string, Matcher>();

/** Every way in which `words` start with the phrase, the preferred one first. */
export function readPhrase(phrase: string, words: Word[]): Reading[] {
  return matcherOf(phrase)({ slots: {}, rest: words });
}

function matcherOf(phrase: string): Matcher {
  const matcher = matchers.get(phrase) ?? compileChoice(phrase.match(PHRASE_TOKEN) ?? []);
  matchers.set(phrase, matcher);
  return matcher;
}

/** Takes tokens up to the closing bracket, or the end. */
function compileChoice(tokens: string[]): Matcher {
  let sequence: Matcher[] = [];
  const choices = [sequence];
  for (let token = tokens.shift(); token && !")]".includes(token); token = tokens.shift()) {
    if (token === "|") {
      sequence = [];
      choices.push(sequence);
    } else {
      sequence.push(compileToken(token, tokens));
    }
  }
  return (reading) =>
    choices.flatMap((choice) =>
      choice.reduce((readings, matcher) => readings.flatMap(matcher), [reading]),
    );
}

function compileToken(token: string, following: string[]): Matcher {
  if (token === "(") return compileChoice(following);
  if (token === "[") return optional(compileChoice(following));
  if (token.startsWith("<")) return matcherOf(lookUp(VOCABULARY, token));
  if (token.startsWith("{")) return slot(lookUp(SLOTS, token));
  return literal(splitWords(token));
}

function optional(matcher: Matcher): Matcher {
  return (reading) => [...matcher(reading), reading];
}

function slot(read: (words: Word[]) => Slots | null): Matcher {
  return ({ slots, rest }) =>
    rest.flatMap((_, index) => {
      const found = read(rest.slice(0, index + 1));
      return found ? [{ slots: { ...slots, ...found }, rest: rest.slice(index + 1) }] : [];
    });
}

function literal(words: Word[]): Matcher {
  return ({ slots, rest }) =>
    words.every((word, index) => word.stem === rest[index]?.stem)
      ? [{ slots, rest: rest.slice(words.length) }]
      : [];
}

function lookUp<Entry>(table: Record<string, Entry>, token: string): Entry {
  const entry = table[token.slice(1, -1)];
  if (entry === undefined) throw new Error(`A voice phrase uses ${token}, which is not defined`);
  return entry;
}
