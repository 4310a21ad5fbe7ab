const BELOW_TWENTY = (
  "zero,un,deux,trois,quatre,cinq,six,sept,huit,neuf,dix," +
  "onze,douze,treize,quatorze,quinze,seize,dix sept,dix huit,dix neuf"
).split(",");

/** Each with how many numbers it heads: "soixante" runs on to "soixante-dix-neuf". */
const TENS: [name: string, value: number, span: number][] = [
  ["vingt", 20, 10],
  ["trente", 30, 10],
  ["quarante", 40, 10],
  ["cinquante", 50, 10],
  ["soixante", 60, 20],
  ["septante", 70, 10],
  ["quatre vingt", 80, 20],
  ["huitante", 80, 10],
  ["octante", 80, 10],
  ["nonante", 90, 10],
];

const BELOW_HUNDRED = new Map([
  ...BELOW_TWENTY.map((name, value): [string, number] => [name, value]),
  ...TENS.flatMap(([tensName, tens, span]) =>
    BELOW_TWENTY.slice(0, span).map((name, value): [string, number] => [
      value === 0 ? tensName : `${tensName} ${name}`,
      tens + value,
    ]),
  ),
]);

const IRREGULAR_ORDINALS = new Map([
  ["premier", 1],
  ["premiere", 1],
  ["second", 2],
  ["seconde", 2],
]);

/** Reads folded text that is one whole number: digits, or French words up to 999. */
export function readNumber(text: string): number | null {
  if (/^\d{1,6}$/.test(text)) return Number(text);
  // A recogniser writes a slow "vingt… cinq" as two numbers.
  if (/^[2-9]0 [1-9]$/.test(text)) return Number(text.replace("0 ", ""));

  const spelled = text
    .replace(/\bune$/, "un")
    .replace(/\b(vingt|cent)s\b/g, "$1")
    .replace(/ et (un|onze)$/, " $1")
    .replace(/^zero /, "");
  const hundreds = /^(?:(\w+) )?cent(?: (.+))?$/.exec(spelled);
  if (!hundreds) return BELOW_HUNDRED.get(spelled) ?? null;

  const count = BELOW_HUNDRED.get(hundreds[1] ?? "un");
  const rest = BELOW_HUNDRED.get(hundreds[2] ?? "zero");
  return count === undefined || rest === undefined ? null : count * 100 + rest;
}

/** Reads folded text such as "premiere", "vingt et unieme" or "3 eme". */
export function readOrdinal(text: string): number | null {
  const digits = /^(\d+) (?:er|re|ere|e|eme|ieme)$/.exec(text)?.[1];
  if (digits) return readNumber(digits);
  if (!text.endsWith("ieme")) return IRREGULAR_ORDINALS.get(text) ?? null;

  const root = text.replace(/u?ieme$/, "").replace(/neuv$/, "neuf");
  return readNumber(root) ?? readNumber(`${root}e`);
}
