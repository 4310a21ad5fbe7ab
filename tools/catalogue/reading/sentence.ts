import type { Utensil } from "@mitron/domain/catalogue";
import { attempt, Fault, type Report } from "../faults";
import type { Amount, Token } from "./cooklang";
import { formatSpan, parseSpan, type Span } from "./durations";
import { type Line, readLine } from "./lines";
import { bySpelling, nameKey } from "./names";
import type { Tables } from "./tables";
import { typesetSentence } from "./typography";

/** "work" is hands-on time, which the step's heading already counts. */
export type Timer = Span & { kind: "bake" | "rest" | "work" };

type MarkedUtensil = Pick<Utensil, "id" | "name">;

/** A step's text, and all that is marked in it. */
export type Sentence = { text: string; lines: Line[]; utensils: MarkedUtensil[]; timers: Timer[] };

export type SentenceToken = Exclude<Token, { type: "base" }>;

const TIMER_KINDS = bySpelling<Timer["kind"]>([
  ["bake", ["cuisson"]],
  ["rest", ["repos"]],
  ["work", [""]],
]);

/** The end of "cercle de 22 cm" or "cadre 30 x 20 cm". */
const UTENSIL_SIZE = /\s+(de\s+|ø\s*)?\d[\d\s.,x×]*([cm]m\b.*)?$/i;
const UTENSIL_FAMILIES = ["cercle", "moule"];

export function readSentence(tokens: SentenceToken[], tables: Tables, report: Report): Sentence {
  const marked: Omit<Sentence, "text"> = { lines: [], utensils: [], timers: [] };

  function read(token: SentenceToken): string {
    switch (token.type) {
      case "ingredient":
        marked.lines.push(readLine(tables.ingredients.find(token.name), token.amount, token.note));
        return token.words;
      case "utensil":
        marked.utensils.push(readUtensil(token.name, tables));
        return token.words;
      case "timer": {
        const timer = readTimer(token.name, token.amount);
        marked.timers.push(timer);
        return formatSpan(timer);
      }
      case "text":
        if (/[{}@#|]/.test(token.words)) throw new Fault(`broken markup in "${token.words}"`);
        return token.words;
    }
  }

  const words = tokens.map((token) => attempt(report, () => read(token)));
  return { text: typesetSentence(words.join("")), ...marked };
}

/** A bare "cercle" or "moule" stays so: choosing one of the guide's kinds would be a guess. */
function readUtensil(written: string, { utensils }: Tables): MarkedUtensil {
  const name = written.replace(UTENSIL_SIZE, "");
  const family = UTENSIL_FAMILIES.find((word) => word === nameKey(name));
  return family ? { id: family, name: family } : utensils.find(name);
}

function readTimer(name: string, amount: Amount | null): Timer {
  const kind = TIMER_KINDS.get(nameKey(name));
  if (!kind) throw new Fault(`unknown timer "${name}": use ~cuisson{…}, ~repos{…} or ~{…}`);
  if (!amount) throw new Fault(`the timer "${name}" has no time`);
  return { kind, ...parseSpan(`${amount.value} ${amount.unit}`.trim()) };
}

export function ingredientIdsOf(lines: Line[]): string[] {
  return [...new Set(lines.map((line) => line.ingredientId))];
}
