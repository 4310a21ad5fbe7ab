import { SLOTS, type Slot } from "./slots";
import { VOCABULARY } from "./vocabulary";
import { splitWords } from "./words";

/** A phrase, as the sequences that it allows. "[a]" is the choice between "a" and nothing. */
export type Pattern = Sequence[];

/** Nearly every sequence fails on its first word, so `firstStems` saves trying most of them. */
type Sequence = { parts: Part[]; firstStems: Set<string> };

export type Part =
  | { kind: "word"; stem: string }
  | { kind: "slot"; slot: Slot }
  | { kind: "choice"; pattern: Pattern };

const ANY_STEM = "*";
const PHRASE_TOKEN = /[()[\]|]|<\w+>|\{\w+\}|[^()[\]|<{\s]+/g;
const patterns = new Map<string, Pattern>();

/** Reads the notation of `phrases.ts`, once for each phrase. */
export function patternOf(phrase: string): Pattern {
  const pattern = patterns.get(phrase) ?? takePattern(phrase.match(PHRASE_TOKEN) ?? []);
  patterns.set(phrase, pattern);
  return pattern;
}

export function canStartWith({ firstStems }: Sequence, stem: string): boolean {
  return firstStems.has(stem) || firstStems.has(ANY_STEM);
}

/** Takes tokens up to the closing bracket, or the end. */
function takePattern(tokens: string[]): Pattern {
  let current: Part[] = [];
  const choices = [current];
  for (let token = tokens.shift(); token && !")]".includes(token); token = tokens.shift()) {
    if (token === "|") {
      current = [];
      choices.push(current);
    } else {
      current.push(...partsOf(token, tokens));
    }
  }
  return choices.map(toSequence);
}

function toSequence(parts: Part[]): Sequence {
  return { parts, firstStems: new Set(firstStemsOf(parts)) };
}

function firstStemsOf([first, ...rest]: Part[]): string[] {
  if (!first || first.kind === "slot") return [ANY_STEM];
  if (first.kind === "word") return [first.stem];
  return first.pattern.flatMap(({ parts, firstStems }) =>
    parts.length > 0 ? [...firstStems] : firstStemsOf(rest),
  );
}

function partsOf(token: string, following: string[]): Part[] {
  switch (token[0]) {
    case "(":
      return [{ kind: "choice", pattern: takePattern(following) }];
    case "[":
      return [{ kind: "choice", pattern: [...takePattern(following), toSequence([])] }];
    case "<":
      return [{ kind: "choice", pattern: patternOf(lookUp(VOCABULARY, token)) }];
    case "{":
      return [{ kind: "slot", slot: lookUp(SLOTS, token) }];
    default:
      return splitWords(token).map(({ stem }) => ({ kind: "word", stem }));
  }
}

function lookUp<Entry>(table: Record<string, Entry>, token: string): Entry {
  const entry = table[token.slice(1, -1)];
  if (entry === undefined) throw new Error(`A voice phrase uses ${token}, which is not defined`);
  return entry;
}
